export const folderBrowser = {
  addFolder: 'Añadir una carpeta',
  created: 'Carpeta creada',
  yearTotal: 'Total de %{year}',
  receipts: 'Recibos',
  otherYears: {
    one: '%{count} recibo de otro año',
    other: '%{count} recibos de otros años',
  },
  emptyYear: {
    title: 'Sin recibos en %{year}',
    message: 'Esta carpeta tiene recibos de otros años. Elige un año arriba.',
  },
  empty: {
    title: 'Esta carpeta está vacía',
    message: 'Escanea un recibo o mueve aquí recibos de tu Bandeja.',
  },
};
