:root { --accent: #0a6e7c; }
@media (prefers-color-scheme: dark) { :root { --accent: #5fd0de; } }
body { max-width: 44rem; margin: auto; padding: 8px 20px 40px; line-height: 1.6; }
a { color: var(--accent); }
header, header div, nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 16px; }
header { justify-content: space-between; border-bottom: 1px solid var(--border); }
header strong { color: var(--accent); font-size: 1.125rem; line-height: 44px; }
:is(header, nav) a { padding: 11px 0; font-size: 0.875rem; }
a[aria-current] { color: var(--text); font-weight: 700; text-decoration: none; }
h1 { margin: 28px 0 16px; }
h2 { margin-top: 32px; font-size: 1.125rem; line-height: 1.3; }
main :is(p, li) { margin-top: 10px; }
ul, ol { padding-left: 22px; }
li::marker { color: var(--accent); font-weight: 700; }
.summary { padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
footer { margin-top: 40px; padding-top: 8px; border-top: 1px solid var(--border); }
