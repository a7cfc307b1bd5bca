export const lock = {
  title: 'Bonfolio está bloqueado',
  message: 'Usa tu cara, tu huella o tu código para ver tus recibos.',
  unlock: 'Desbloquear',
  prompts: {
    unlock: 'Desbloquear Bonfolio',
    enable: 'Activar el bloqueo de la app',
    disable: 'Desactivar el bloqueo de la app',
  },
  promptFailed: 'Tu dispositivo no pudo comprobar que eres tú. Inténtalo de nuevo.',
  passcodeRemoved:
    'El bloqueo de la app se ha desactivado porque este dispositivo no tiene código.',
  setting: {
    title: 'Bloqueo de la app',
    noPasscode: 'Para usarlo, pon un código al dispositivo',
    changeFailed: 'No se pudo cambiar el bloqueo de la app. Inténtalo de nuevo.',
  },
  blockingFailed: 'No se pudo cambiar cómo aparece Bonfolio en el selector de apps.',
};
