<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pestmark preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      body {
        margin: 0;
        background: #cfd6df;
        font: 14px/20px Inter-Regular, sans-serif;
      }
      #root {
        display: flex;
        position: relative;
        height: 100vh;
        overflow: clip;
      }
      /* A browser could otherwise scroll to a sheet that is not yet in position. */
      #root div:has(> [role='dialog']) {
        overflow: clip;
      }
      /* In a window as narrow as a phone, the simulator is below the app. */
      #simulator {
        padding: 16px;
        background: #fff;
        color: #121820;
      }
      #simulator h2 {
        margin: 0;
        font: 17px Inter-SemiBold;
      }
      #simulator fieldset {
        margin: 16px 0 0;
        padding: 0;
        border: 0;
      }
      #simulator legend {
        padding: 0;
        font-family: Inter-SemiBold;
      }
      #simulator label,
      #simulator button {
        display: flex;
        gap: 6px;
        margin-top: 8px;
        font: inherit;
      }
      @media (min-width: 760px) {
        body {
          display: flex;
          justify-content: center;
          align-items: center;
          gap: 32px;
          height: 100vh;
        }
        #root {
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 24px;
        }
        #simulator {
          width: 260px;
          max-height: 90vh;
          overflow: auto;
          border-radius: 12px;
        }
      }
    </style>
  </head>
  <body data-api-port="API_PORT">
    <main id="root"></main>
    <aside id="simulator"></aside>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
