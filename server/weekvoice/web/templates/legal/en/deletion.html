{% extends "legal/base.html" %}
{% block content %}
<p class="summary">You can delete your Weekvoice account in the app, even after your trial or plan has ended. Deletion is immediate and cannot be undone.</p>

<h2>How to delete your account</h2>
<ol>
  <li>If a workspace you own has other members, make one of them the owner or remove them under <b>Settings → Team</b>.</li>
  <li>Open <b>Settings → Account</b>. Export your data first if you want a copy, and download the images and videos it links to.</li>
  <li>Tap <b>Delete account</b> and confirm.</li>
</ol>
<p>Without the app, write to {% include "legal/contact.html" %} from your account’s address, and {{ operator_name }} will delete it for you.</p>

<h2>What is deleted</h2>
<ul>
  <li>Your profile, sign-ins, notifications, locations and invitations.</li>
  <li>The workspaces you own, with their brands, ideas, posts, images, videos, logo, statistics, reports and access tokens. Their scheduled posts are not published.</li>
  <li>In other workspaces: your membership, your review links, your Canva connection and your sources, with their entries, contact names and credentials.</li>
</ul>

<h2>What remains</h2>
<ul>
  <li>Published posts stay on their networks, and exported calendars stay in Notion.</li>
  <li>Other workspaces keep the ideas, posts, uploads, comments and approvals you contributed, without your name. Notifications that other members received can show it for up to 60 days.</li>
  <li>Channels belong to their workspace. If you connected a personal profile in someone else’s workspace, disconnect it first.</li>
  <li>Backups hold a copy until they are overwritten.</li>
  <li>A paid plan has to be cancelled where you bought it.</li>
</ul>

<h2>Removing one connection</h2>
<p>Under <b>Settings → Sources &amp; channels</b>, disconnecting a source deletes its entries and credentials. Disconnecting a channel deletes its access token and collected comments; its posts and statistics stay. To withdraw the permission as well, remove Weekvoice in the account settings of that service.</p>
{% endblock %}
