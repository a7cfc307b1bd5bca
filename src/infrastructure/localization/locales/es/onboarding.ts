export const onboarding = {
  welcome: {
    title: 'Cada recibo,\nlisto para declarar',
    benefits: {
      scanning: 'Escanea, revisa y listo',
      areas: 'Negocio, personal y alquiler, por separado',
      privacy: 'Sin cuenta, anuncios ni rastreo',
    },
    start: 'Empezar',
    returningUser: 'Ya uso Bonfolio',
  },
  receipt: {
    merchant: 'PAPELERÍA SOLANA',
    address: 'Calle Alondra, 8 · Madrid',
    date: '16/12/26',
    number: '14:32 N.º 4471',
    notebook: 'Cuaderno A5',
    pencils: 'Lápices, 6 uds.',
    pen: 'Pluma',
    total: 'TOTAL',
    tax: 'IVA incluido',
    footer: '¡Gracias!',
  },
  callouts: {
    date: 'Fecha',
    total: 'Total',
    area: 'Sugerido',
  },
  setup: {
    step: 'Paso 2 de 2',
    title: 'Tu país fiscal',
    message: 'Define tus carpetas, moneda y términos fiscales.',
    submit: 'Crear mis carpetas',
  },
  returningUser: {
    title: 'Hola de nuevo',
    message: 'Trae tus datos a este dispositivo.',
    backup: {
      title: 'Restaurar una copia',
      description: 'Registros y archivos',
    },
    cloudSync: {
      title: 'Usar un código de recuperación',
      description: 'Registros de la nube',
    },
    nasSync: {
      title: 'Conectar un NAS',
      description: 'Registros y archivos de tu servidor',
    },
    proHint:
      '¿Ya compraste Pro? Elige «Restaurar compra» en el siguiente paso. No pagarás de nuevo.',
  },
};
