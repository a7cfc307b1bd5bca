export const receiptList = {
  select: 'Auswählen',
  selectAll: 'Alle',
  deselectAll: 'Keine',
  selectedCount: {
    one: '%{count} ausgewählt',
    other: '%{count} ausgewählt',
  },
  total: '%{total} insgesamt',
  partialTotal: '%{total} · %{count} nicht gezählt',
  move: {
    action: 'Verschieben',
    title: 'Verschieben',
    confirm: {
      one: '%{count} Beleg verschieben',
      other: '%{count} Belege verschieben',
    },
    keepCategory: 'Nicht ändern',
    destination: 'Ablage in %{area} › %{folder}',
    limit: 'Du kannst bis zu %{count} Belege auf einmal verschieben.',
    applyLimit: 'Erste %{count}',
    done: {
      one: '%{count} Beleg verschoben',
      other: '%{count} Belege verschoben',
    },
    newIncome: {
      one: '%{count} zählt jetzt als Einnahme',
      other: '%{count} zählen jetzt als Einnahmen',
    },
  },
  duplicates: {
    title: {
      one: '%{count} mögliches Duplikat',
      other: '%{count} mögliche Duplikate',
    },
    message: 'Ein doppelt abgelegter Beleg zählt doppelt. Übersprungene bleiben im Eingang.',
    more: 'und %{count} mehr',
    skip: 'Duplikate überspringen',
    moveAll: 'Trotzdem alle verschieben',
  },
  trash: {
    title: 'Zuletzt gelöscht',
    retention: 'Gelöschte Belege bleiben %{dayCount} Tage hier. Danach sind sie endgültig weg.',
    deletedReceipt: 'Gelöschter Beleg',
    emptyTitle: 'Keine gelöschten Belege',
    remainingDays: {
      one: 'Noch %{count} Tag',
      other: 'Noch %{count} Tage',
    },
    restore: 'Wiederherstellen',
    restored: {
      one: '%{count} Beleg wiederhergestellt',
      other: '%{count} Belege wiederhergestellt',
    },
    purge: 'Endgültig löschen',
    purgeTitle: {
      one: 'Diesen Beleg endgültig löschen?',
      other: '%{count} Belege endgültig löschen?',
    },
    purgeMessage: 'Bilder und Dateien werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    purged: {
      one: '%{count} Beleg endgültig gelöscht',
      other: '%{count} Belege endgültig gelöscht',
    },
  },
};
