<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Weekvoice preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/app.css" />
    <style>
      @font-face {
        font-family: PlusJakartaSans-Regular;
        src: url(/preview/PlusJakartaSans-Regular.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Medium;
        src: url(/preview/PlusJakartaSans-Medium.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-SemiBold;
        src: url(/preview/PlusJakartaSans-SemiBold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(/preview/PlusJakartaSans-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #controls {
        display: none;
      }

      /* Text fields and switches as a phone draws them. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
        resize: none;
      }
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
        > div:nth-child(1) {
          height: 100%;
          border-radius: 15px !important;
        }
        > div:nth-child(2) {
          width: 24px !important;
          height: 24px !important;
          margin: 0 !important;
          position: absolute;
          top: 3px;
          left: 3px;
          background: white !important;
        }
        &:has(:checked) > div:nth-child(2) {
          left: 23px;
        }
      }

      /* A wide window shows the app and its modals at phone width, beside the controls. */
      @media (min-width: 800px) {
        body {
          background: rgb(var(--color-border));
        }
        #root {
          width: 390px;
        }
        body > div:not(#root) {
          position: fixed;
          inset: 0 auto 0 0;
          width: 390px;
          contain: paint;
          pointer-events: none;
        }
        [aria-modal] {
          pointer-events: auto;
        }
        #controls {
          display: block;
          position: fixed;
          inset: 0 0 0 390px;
          overflow: auto;
          padding: 24px 32px;
          color: rgb(var(--color-text));
          font: 14px/20px PlusJakartaSans-Regular;
          h1,
          h2 {
            margin: 16px 0 8px;
            font: 18px PlusJakartaSans-Bold;
          }
          a {
            margin-right: 16px;
            text-decoration: underline;
          }
          form {
            display: flex;
            align-items: center;
            gap: 8px;
            min-height: 40px;
          }
          label {
            flex: 0 0 200px;
          }
          input[type='text'],
          select,
          button {
            padding: 6px 10px;
            border-radius: 8px;
            background: rgb(var(--color-surface));
          }
          li {
            overflow-wrap: anywhere;
          }
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls"></aside>
    <script>
      window.previewConfig = PREVIEW_CONFIG;
    </script>
    <script src="BUNDLE_URL"></script>
  </body>
</html>
