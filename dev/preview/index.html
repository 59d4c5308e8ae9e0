<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Faxroom</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Ionicons;
        src: url(/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
      }
      @font-face {
        font-family: PlayfairDisplay-Bold;
        src: url(/assets/assets/fonts/PlayfairDisplay-Bold.ttf);
      }
      @font-face {
        font-family: EBGaramond-SemiBold;
        src: url(/assets/assets/fonts/EBGaramond-SemiBold.ttf);
      }
      @font-face {
        font-family: Roboto-Regular;
        src: url(/assets/assets/fonts/Roboto-Regular.ttf);
      }
      @font-face {
        font-family: Roboto-Medium;
        src: url(/assets/assets/fonts/Roboto-Medium.ttf);
      }
      @font-face {
        font-family: Roboto-Bold;
        src: url(/assets/assets/fonts/Roboto-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field, and no permanent scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-port="{{apiPort}}"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev={{isDevBuild}}"></script>
  </body>
</html>
