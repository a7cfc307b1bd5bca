export const dashboard = {
  title: 'Resumen',
  search: 'Buscar recibos',
  net: 'Saldo de %{year}, %{vatNote}',
  summary: 'Desglose',
  chart: {
    label: 'Ingresos y gastos por mes',
    value: '%{month}: ingresos %{income}, gastos %{expenses}',
    openMonth: '%{month}: todos los recibos',
    thousands: '%{value}k',
    millions: '%{value} M',
    billions: '%{value} mil M',
  },
  attention: {
    inbox: {
      title: {
        one: '%{count} por revisar',
        other: '%{count} por revisar',
      },
      subtitle: 'En tu Bandeja',
    },
    needsReview: {
      title: {
        one: '%{count} dudoso',
        other: '%{count} dudosos',
      },
      subtitle: 'Revisa los datos',
    },
    rateMissing: {
      title: {
        one: '%{count} sin cambio',
        other: '%{count} sin cambio',
      },
      subtitle: 'Fuera del total',
    },
    incomplete: {
      title: {
        one: '%{count} incompleto',
        other: '%{count} incompletos',
      },
      subtitle: 'Fuera del total',
    },
  },
  recentlyAdded: 'Añadidos recientemente',
  topCategories: 'Mayores gastos',
  empty: {
    title: 'Aún no hay recibos',
    message:
      'Escanea el primero. Bonfolio lee la fecha, el total y los impuestos en tu dispositivo.',
    importFile: 'Importar un archivo',
  },
};
