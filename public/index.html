<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Daily Word</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f2f2f2, #0e0e0e);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #808080;
        outline-offset: -2px;
      }
      ::selection {
        background: #80808066;
      }
      :lang(ko) {
        word-break: keep-all;
      }
      :lang(ja) {
        word-break: auto-phrase;
      }
      .pop {
        animation: swell 380ms ease-out;
      }
      .eased {
        transition: height 120ms;
      }
      @keyframes swell {
        from {
          opacity: 0.3;
          transform: scale(0.6);
        }
        65% {
          opacity: 1;
          transform: scale(1.15);
        }
      }
      @media (prefers-reduced-motion: reduce) {
        .pop,
        .eased {
          animation: none;
          transition: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Daily Word needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
