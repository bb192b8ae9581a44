:root {
  --background: #f4f7f8;
  --surface: #fff;
  --muted: #eaf0f2;
  --border: #dde5e8;
  --text: #10242e;
  --text-muted: #52666f;
  --info: #1d4ed8;
  --info-subtle: #e3ecfe;
  --success: #166a3c;
  --success-subtle: #dcf3e4;
  --warning: #875200;
  --warning-subtle: #fdf0d5;
  --danger: #b3261e;
  --danger-subtle: #fce6e4;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b171d;
    --surface: #14252d;
    --muted: #1d323c;
    --border: #27404b;
    --text: #eaf2f4;
    --text-muted: #9db2bb;
    --info: #9dbbff;
    --info-subtle: #1a2e57;
    --success: #7bdca2;
    --success-subtle: #143a28;
    --warning: #f3c26b;
    --warning-subtle: #3d2e10;
    --danger: #ffa39b;
    --danger-subtle: #481d1b;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 Jakarta, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: clamp(1.375rem, 3.5vw, 1.75rem); line-height: 1.25; }
svg { flex: none; width: 1em; height: 1em; fill: currentColor; }
.caption { color: var(--text-muted); font-size: 0.8125rem; }
.notice { display: grid; place-content: center; justify-items: center; gap: 12px; max-width: 26rem; min-height: 90vh; margin: auto; padding: 24px; text-align: center; }
.notice svg { width: 88px; height: 88px; margin-bottom: 12px; padding: 26px; border-radius: 50%; background: var(--muted); overflow: visible; }
.notice :is(svg, p) { color: var(--text-muted); }
