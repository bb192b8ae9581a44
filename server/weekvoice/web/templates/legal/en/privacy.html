{% extends "legal/base.html" %}
{% block content %}
<p class="summary">Weekvoice uses your data to draft, review and publish your posts. We do not sell it, show no advertising and do not train AI models with it. The app and these pages contain no trackers and set no cookies.</p>

<h2>Who is responsible</h2>
<p>{{ operator_name }} runs this service. Write to {% include "legal/contact.html" %} with any question about your data.</p>

<h2>What we store</h2>
<ul>
  <li><b>Account:</b> your e-mail address, name, language, plan and signed-in devices, and your workspaces, roles and invitations.</li>
  <li><b>Content:</b> brands, ideas, posts and their earlier versions, images, videos, writing samples, comments and approvals. We remove location and camera data from uploads.</li>
  <li><b>Connected accounts:</b> their names and, encrypted, their access tokens or passwords.</li>
  <li><b>Sources you connect:</b> titles and dates of events, won deals, notes and news, and mail subjects, all masked before they are saved, as well as flights and trips from your calendar. Names of contacts are stored encrypted so that we can hide them. We only read, and never request the text of an e-mail.</li>
  <li><b>Location, if you use it:</b> your home city and the cities you stay in, with dates. Your phone’s position is read only while the app is open and is turned into a city. We do not store its coordinates.</li>
  <li><b>Results:</b> statistics of your posts and channels, website visits per post, public figures of competitors you name, reports, and comments on your posts with their authors’ names.</li>
  <li><b>Clients who open a review link:</b> the name, comments and decisions they enter.</li>
</ul>
<p>To limit abuse, we count requests under a hash of the IP address or e-mail address. These counters expire within two days.</p>

<h2>What the AI provider receives</h2>
<p>To write drafts and suggest replies, we send ideas, source titles, posts, writing samples, your instructions, brand details and comments to an AI provider, and the city of a current stay. Names, amounts and contact, bank and birth details are replaced with placeholders first. This is automatic and can miss something: “See what was sent” shows the text behind a draft, and you can add words to the “Always hide” list.</p>

<h2>Who else receives data</h2>
<ul>
  <li>The members of a workspace see its content, and your travel days if a brand follows your location. Anyone with a review link sees the posts it was made for.</li>
  <li>The networks you connect, or Buffer, receive approved posts and the replies you send. Notion receives your content calendar if you export it.</li>
  <li>Our hosting and e-mail providers process data on our behalf. Our checkout receives your account ID and language; Weekvoice stores no payment details.</li>
  <li>Dictation uses your phone’s speech recognition, which may send audio to Apple or Google. We never receive audio, fingerprints or face data.</li>
</ul>
<p>We will name our providers and their locations on request. Weekvoice uses YouTube API Services, to which the <a href="https://policies.google.com/privacy">Google Privacy Policy</a> applies.</p>

<h2>How long we keep it</h2>
<p>Your data stays until you delete it or your account. Some goes sooner:</p>
<ul>
  <li>A source’s entries and credentials: when you disconnect it.</li>
  <li>Comments from LinkedIn: after 48 hours. From Facebook and Instagram: after 90 days.</li>
  <li>Uploads that no post uses: after 14 days.</li>
  <li>Notifications: after 60 days. Unused sign-ins: after 90 days.</li>
</ul>
<p>The app also keeps recent content and unsent changes on your phone so that it works offline.</p>

<h2>Your rights</h2>
<p>We process your data to provide the service you asked for, and other people’s data, such as comments and contact names, in the legitimate interest of doing so safely. Connections and location are optional, and you can switch them off at any time.</p>
<p>Under Settings → Account you can export your data and <a href="deletion?language=en">delete your account</a>. To correct data, or to restrict or object to its use, write to {% include "legal/contact.html" %}. You can also complain to your data protection authority.</p>
{% endblock %}
