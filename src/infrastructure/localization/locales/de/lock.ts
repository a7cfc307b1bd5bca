export const lock = {
  title: 'Bonfolio ist gesperrt',
  message: 'Nutze Gesicht, Fingerabdruck oder Gerätecode, um deine Belege zu sehen.',
  unlock: 'Entsperren',
  prompts: {
    unlock: 'Bonfolio entsperren',
    enable: 'App-Sperre einschalten',
    disable: 'App-Sperre ausschalten',
  },
  promptFailed: 'Dein Gerät konnte nicht prüfen, ob du es bist. Versuch es noch einmal.',
  passcodeRemoved: 'Die App-Sperre wurde ausgeschaltet, weil dieses Gerät keinen Code hat.',
  setting: {
    title: 'App-Sperre',
    noPasscode: 'Lege dafür einen Gerätecode fest',
    changeFailed: 'Die App-Sperre ließ sich nicht ändern. Versuch es noch einmal.',
  },
  blockingFailed: 'Die Anzeige von Bonfolio in der App-Übersicht ließ sich nicht ändern.',
};
