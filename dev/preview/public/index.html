<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Rodbook preview</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        display: flex;
        justify-content: center;
        gap: 24px;
        margin: 0;
        overflow: hidden;
        background: #59606b;
      }
      /* The transform confines fixed-position overlays to the frame. */
      #root {
        display: flex;
        width: 100%;
        max-width: 390px;
        height: 100%;
        overflow: hidden;
        transform: translateZ(0);
      }
      #controls {
        display: flex;
        flex-direction: column;
        gap: 12px;
        width: 220px;
        padding-top: 24px;
        overflow-y: auto;
        color: white;
        font:
          15px system-ui,
          sans-serif;
      }
      #controls button {
        padding: 8px;
        border: 1px solid white;
        border-radius: 8px;
        cursor: pointer;
      }
      @media (max-width: 660px) {
        #controls {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls"><strong>Simulated phone</strong></aside>
  </body>
</html>
