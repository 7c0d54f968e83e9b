<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>潮月ごよみ preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #ddd9cd;
        color: #23262b;
        font: 14px system-ui;
      }
      iframe {
        width: 390px;
        height: min(800px, 96vh);
        border: 0;
        border-radius: 20px;
        background: #1c3557;
      }
      fieldset {
        display: grid;
        gap: 8px;
        width: 230px;
        margin-bottom: 12px;
        border: 1px solid #aaa392;
      }
    </style>
  </head>
  <body>
    <iframe id="app" src="/" title="潮月ごよみ"></iframe>
    <form id="controls">
      <fieldset>
        <legend>Clock</legend>
        <label>Japan time <input type="datetime-local" name="japanTime" /></label>
        <button type="button" name="setClock">Set the clock</button>
        <button type="button" name="addDay">Advance one day</button>
        <button type="button" name="resetClock">Use the real time</button>
      </fieldset>
      <fieldset>
        <legend>Stored data</legend>
        <button type="button" name="loadYear">Load one year of sample history</button>
        <button type="button" name="loadDecade">Load ten years of sample history</button>
        <button type="button" name="erase">Erase everything</button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label><input type="checkbox" name="failWrites" /> Fail writes</label>
        <label><input type="checkbox" name="failReads" /> Fail reads</label>
        <label><input type="checkbox" name="largeText" /> Largest text</label>
      </fieldset>
    </form>
    <script type="module">
      const app = document.getElementById("app");
      const controls = document.getElementById("controls").elements;
      const getPreview = () => app.contentWindow.preview;
      const setOptions = (changes) => getPreview().setOptions(changes);
      const withRelaunch = (change) => async () => {
        await change();
        app.contentWindow.location.replace("/");
      };

      controls.setClock.onclick = withRelaunch(() => {
        if (!controls.japanTime.value) return;
        setOptions({ clockOffsetMs: Date.parse(`${controls.japanTime.value}+09:00`) - Date.now() });
      });
      controls.addDay.onclick = withRelaunch(() =>
        setOptions({ clockOffsetMs: getPreview().getOptions().clockOffsetMs + 86_400_000 }),
      );
      controls.resetClock.onclick = withRelaunch(() => setOptions({ clockOffsetMs: 0 }));
      controls.loadYear.onclick = withRelaunch(() => getPreview().loadSampleHistory(370));
      controls.loadDecade.onclick = withRelaunch(() => getPreview().loadSampleHistory(3650));
      controls.erase.onclick = withRelaunch(() => getPreview().replaceStoredItems({}));
      controls.failWrites.onchange = () => setOptions({ failWrites: controls.failWrites.checked });
      controls.failReads.onchange = () =>
        setOptions({ failingReadPrefix: controls.failReads.checked ? "" : null });
      controls.largeText.onchange = withRelaunch(() =>
        setOptions({ fontScale: controls.largeText.checked ? 2 : 1 }),
      );

      app.addEventListener("load", () => {
        const options = getPreview().getOptions();
        controls.failWrites.checked = options.failWrites;
        controls.failReads.checked = options.failingReadPrefix !== null;
        controls.largeText.checked = options.fontScale > 1;
      });
    </script>
  </body>
</html>
