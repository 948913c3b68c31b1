<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#7746e8" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      href="/fonts/Inter-Regular.woff2"
      as="font"
      crossorigin
    />
    <link rel="preload" href="/fonts/Inter-Bold.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.woff2);
      }
      @font-face {
        font-family: Inter-Bold;
        font-weight: 700;
        src: url(/fonts/Inter-Bold.woff2);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fff, #141218);
        -webkit-tap-highlight-color: transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#7746e8, #b69cff) !important;
        outline-offset: -2px;
      }
    </style>
    <script>
      // These settings must hold before the app has read them.
      try {
        const { theme, opensOnCalculator } = JSON.parse(
          localStorage["calculators/settings"],
        ).data;
        if (theme !== "system")
          document.documentElement.style.colorScheme = theme;
        // Home stays behind the calculator, and going back to it is no launch.
        const [load] = performance.getEntriesByType("navigation");
        const isLaunch =
          location.pathname === "/" && load?.type !== "back_forward";
        if (opensOnCalculator && isLaunch)
          history.pushState(null, "", "/calculator");
      } catch {}
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
