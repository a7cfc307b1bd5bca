export const launch = {
  retry: 'Reintentar',
  newerSchema: {
    title: 'Actualiza Bonfolio',
    message:
      'Tus datos se guardaron con una versión más reciente y siguen intactos. Instala la última versión para abrirlos.',
  },
  unreadableData: {
    title: 'No se pueden abrir tus datos',
    message:
      'No se ha cambiado ni borrado nada. Inténtalo de nuevo o reinicia el dispositivo. No desinstales la app: se borrarían tus recibos.',
  },
  renderError: {
    title: 'Algo ha salido mal',
    message: 'No se ha podido mostrar esta pantalla. Todo lo que guardaste está a salvo.',
  },
};
