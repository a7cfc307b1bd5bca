export const inbox = {
  summary: {
    one: '%{count} Beleg, noch nicht gezählt',
    other: '%{count} Belege, noch nicht gezählt',
  },
  reviewAll: 'Alle prüfen',
  moveTo: 'In „%{folder}“',
  retryRecognition: 'Erneut lesen',
  pdfSource: '%{source} (PDF)',
  sources: {
    camera: 'Gescannt',
    import: 'Importiert',
    share: 'Geteilt',
    shortcut: 'Kurzbefehl',
    manual: 'Manuell',
    recurring: 'Wiederkehrend',
  },
  empty: {
    title: 'Nichts zu prüfen',
    message: 'Neue Scans und Dateien, die du mit Bonfolio teilst, warten hier, bis du sie ablegst.',
  },
};
