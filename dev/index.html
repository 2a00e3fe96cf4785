<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Panbar</title>
    <link rel="icon" href="/assets/app-icon.svg" />
    <link rel="stylesheet" href="/dev/desktop/desktop.css" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: JetBrainsMono-Medium;
        src: url(/assets/fonts/JetBrainsMono-Medium.ttf);
      }
      @font-face {
        font-family: JetBrainsMono-Bold;
        src: url(/assets/fonts/JetBrainsMono-Bold.ttf);
      }
      @font-face {
        font-family: antoutline;
        src: url(/node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #0b0c0e;
        color-scheme: dark;
      }
      #root {
        display: flex;
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }
      input {
        outline: none;
      }
      .screen {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        isolation: isolate;
      }
      .screen * {
        scrollbar-width: none;
      }
      .screen[data-visible='false'],
      .screen[data-visible='false'] * {
        visibility: hidden !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/node_modules/canvaskit-wasm/bin/full/canvaskit.js"></script>
    <script type="module">
      // Skia reads window.CanvasKit when it is imported, so the bundle loads second.
      window.CanvasKit = await CanvasKitInit();
      const script = document.createElement('script');
      script.src = '/dev/preview.bundle?platform=web&dev=false&minify=false';
      document.body.append(script);
    </script>
  </body>
</html>
