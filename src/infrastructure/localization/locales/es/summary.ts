export const summary = {
  title: 'Año fiscal',
  overall: 'Todo',
  period: {
    label: 'Periodo',
    year: 'Año',
    quarter: '%{quarter}T',
    yearToDate: 'Acumulado del año',
  },
  empty: 'No hay nada que sumar en este periodo. Prueba con otro ámbito, trimestre o año.',
  export: 'Exportar %{period}',
  show: 'Ver',
  excluded: {
    title: 'Sin contar',
    count: {
      one: '%{count} sin contar',
      other: '%{count} sin contar',
    },
  },
  vatInOtherPeriod: {
    title: 'Pagados en otro periodo',
  },
  emptyFigure: {
    title: 'No hay recibos',
    message:
      'Ningún recibo archivado cuenta para esta cifra. Los recibos cuentan cuando están en una carpeta.',
  },
  attention: {
    needsReview: {
      title: 'Lectura dudosa',
      message:
        'Estos recibos cuentan en tus totales, pero algún dato puede estar mal leído. Ábrelos, compáralos con el original y guarda.',
    },
    rateMissing: {
      title: 'Falta el cambio',
      message:
        'Estos recibos contarán cuando tengan un tipo de cambio. Bonfolio lo reintenta cada vez que abres la app; también puedes escribirlo en el recibo.',
    },
    incomplete: {
      title: 'Incompletos',
      message:
        'Estos recibos contarán cuando tengan fecha e importe. Ábrelos y añade lo que falta.',
    },
    resolved: {
      title: 'Todo listo',
      message: 'Aquí ya no queda ningún recibo pendiente.',
    },
  },
};
