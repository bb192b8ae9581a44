:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
.container { max-width: 58rem; margin: auto; padding: 20px 16px; }
.masthead { background: var(--accent); color: var(--on-accent); font-weight: 700; }
.masthead .container { display: flex; align-items: center; gap: 10px; min-height: 56px; padding-block: 8px; }
.masthead img { max-width: 45%; max-height: 36px; border-radius: 4px; }
h1 + .caption { margin-top: 4px; font-size: 0.875rem; }
article { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin-top: 14px; padding: 14px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); scroll-margin-top: 16px; }
article header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 10px; }
article header div { flex: 1 1 10rem; }
#result { scroll-margin-top: 30vh; }
h2, h3 { font-size: 1rem; line-height: 1.3; }
.stack { display: flex; flex-direction: column; gap: 12px; }
.network { width: 34px; height: 34px; padding: 8px; border-radius: 10px; background: #52666f; color: #fff; overflow: visible; }
.linkedin { background: #0a66c2; }
.facebook { background: #0866ff; }
.instagram { background: #d62976; }
.tiktok { background: #161823; }
.youtube { background: #e01919; }
.chip, .note { display: flex; align-items: center; gap: 6px; background: var(--muted); color: var(--text-muted); }
.chip { padding: 4px 10px; border-radius: 99px; font-size: 0.75rem; font-weight: 700; }
.note { gap: 10px; padding: 10px 12px; border-radius: 12px; font-size: 0.875rem; }
main > .note { margin-top: 14px; }
.waiting { background: var(--warning-subtle); color: var(--warning); }
.approved, .published { background: var(--success-subtle); color: var(--success); }
.changes_requested, .error { background: var(--danger-subtle); color: var(--danger); }
.changed { background: var(--info-subtle); color: var(--info); }
.media { display: flex; gap: 8px; overflow-x: auto; border-radius: 12px; scroll-snap-type: x mandatory; }
.media > * { flex: none; width: 86%; height: auto; max-height: 36rem; border-radius: 12px; background: var(--muted); object-fit: contain; scroll-snap-align: start; }
.media > :only-child { width: 100%; }
.text { white-space: pre-wrap; }
.comment { padding: 10px 12px; border-radius: 12px; background: var(--muted); font-size: 0.9375rem; }
.comment b { color: var(--text); }
textarea, input, button { min-width: 0; min-height: 48px; padding: 11px 14px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; }
textarea { resize: none; }
textarea:not(:placeholder-shown) { min-height: 96px; field-sizing: content; }
textarea:placeholder-shown + .sender { display: none; }
textarea[aria-invalid] { border-color: var(--danger); }
::placeholder { color: var(--text-muted); opacity: 1; }
.sender, .actions { display: flex; flex-wrap: wrap; gap: 8px; }
.sender > *, .actions > * { flex: 1 1 40%; }
button { display: flex; align-items: center; justify-content: center; gap: 8px; min-width: fit-content; font-size: 0.9375rem; font-weight: 700; cursor: pointer; }
button[hidden] { display: none; }
button:hover { filter: brightness(0.96); }
button:active { opacity: 0.75; }
.primary { border-color: #8884; background: var(--accent); color: var(--on-accent); }
form > .actions { margin-top: 20px; }
footer { padding-bottom: 32px; text-align: center; }
@media (min-width: 48rem) {
  main.container { padding-block: 36px; }
  article { grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 16px 28px; margin-top: 20px; padding: 24px; }
  article > :is(header, .note) { grid-column: 1 / -1; }
  .media { grid-row: span 2; align-self: start; }
  .response { justify-content: end; }
  form > .actions { width: calc(50% - 39px); margin: 24px 25px 0 auto; }
}
