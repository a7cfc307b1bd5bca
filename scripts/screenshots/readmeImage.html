<!doctype html>
<meta charset="utf-8" />
<title>Bonfolio screens</title>
<style>
  @font-face {
    font-family: Outfit;
    src: url('../../node_modules/@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf');
  }

  body {
    margin: 0;
  }

  main {
    display: flex;
    gap: 32px;
    width: max-content;
    padding: 40px;
    background: #e3e9f3;
  }

  figure {
    position: relative;
    display: flex;
    margin: 0;
    overflow: hidden;
    border: 8px solid #0d1630;
    border-radius: 56px;
    background: #0d1630;
    color: #151d33;
  }

  figure.dark {
    color: #f0f0f0;
  }

  figure svg {
    position: absolute;
    width: 100%;
    height: 100%;
    fill: currentColor;
    font: 16px Outfit;
  }
</style>

<svg display="none">
  <symbol id="system-bars" viewBox="0 0 390 844">
    <text x="46" y="32">12:00</text>
    <rect x="143" y="11" width="104" height="30" rx="15" fill="#000" />
    <path d="M290 28h3v4h-3zm5-2h3v6h-3zm5-3h3v9h-3zm5-3h3v12h-3z" />
    <rect x="319" y="20" width="24" height="12" rx="3.5" />
    <rect x="344" y="24" width="2" height="4" rx="1" />
    <rect x="128" y="831" width="134" height="5" rx="2.5" />
  </symbol>
</svg>

<main>
  <figure>
    <img src="../../screenshots/readme/home.png" width="392" alt="Home" />
    <svg><use href="#system-bars" /></svg>
  </figure>
  <figure>
    <img src="../../screenshots/readme/editor.png" width="392" alt="Receipt editor" />
    <svg><use href="#system-bars" /></svg>
  </figure>
  <figure>
    <img src="../../screenshots/readme/inbox.png" width="392" alt="Inbox" />
    <svg><use href="#system-bars" /></svg>
  </figure>
  <figure class="dark">
    <img src="../../screenshots/readme/summary.png" width="392" alt="Tax year summary" />
    <svg><use href="#system-bars" /></svg>
  </figure>
</main>
