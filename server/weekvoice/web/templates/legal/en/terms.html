{% extends "legal/base.html" %}
{% block content %}
<p class="summary">These terms apply between you and {{ operator_name }} when you use Weekvoice. Your content stays yours, nothing is published without approval, and you can leave at any time.</p>

<h2>Your account</h2>
<p>Weekvoice is for adults who post for their work. You sign in with a code sent by e-mail, so keep your mailbox secure. A workspace’s owner and admins decide who joins it and who may approve posts.</p>

<h2>Trial and plan</h2>
<p>The first 14 days are free and do not turn into a paid plan by themselves. Prices, billing periods and cancellation terms are shown at checkout. The owner’s plan covers all members of a workspace. When it ends, the workspace becomes read-only and nothing more is published. You can still export and delete your data.</p>

<h2>Your content</h2>
<p>You allow us to store and process your content, to send masked text to our AI provider and to publish approved posts, solely to provide the service. You need the rights to what you upload, and permission for the accounts and sources you connect.</p>

<h2>Drafts and approval</h2>
<p>An AI writes the drafts. They can be wrong, and masking can miss a confidential detail. Read each post before you approve it: you are responsible for what you publish. Anyone who has a review link can approve its posts, so share it with care.</p>

<h2>Networks and availability</h2>
<p>Each network’s own terms apply too. By connecting YouTube you agree to the <a href="https://www.youtube.com/t/terms">YouTube Terms of Service</a>. Networks can refuse posts or end access, and we cannot promise uninterrupted service. A post that cannot be sent within an hour of its time is marked as failed instead of going out late.</p>

<h2>What is not allowed</h2>
<p>Do not use Weekvoice for unlawful or deceptive content or spam, to infringe other people’s rights, to access their data or to overload the service. We may suspend an account that does.</p>

<h2>Liability</h2>
<p>We are liable as the law provides for intent, gross negligence and personal injury. Otherwise we are liable only for foreseeable damage from a breach of our essential duties. Your mandatory legal rights are unaffected.</p>

<h2>Ending and changes</h2>
<p>You can <a href="deletion?language=en">delete your account</a> at any time. Cancel a paid plan where you bought it. We will tell you by e-mail before we materially change these terms or close the service. Questions go to {% include "legal/contact.html" %}.</p>
{% endblock %}
