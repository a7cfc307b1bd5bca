export const pro = {
  name: 'Bonfolio Pro',
  shortName: 'Pro',
  tagline: 'Un solo pago. Sin suscripción.',
  thanks: 'Gracias por tu apoyo.',
  active: 'Activo',
  unlock: 'Activar',
  unlockForPrice: 'Activar por %{price}',
  loadingPrice: 'Cargando el precio',
  restorePurchase: 'Restaurar compra',
  restoring: 'Restaurando…',
  freeFeatures: 'Escáner, carpetas, resumen y trayectos siguen siendo gratis.',
  unlocked: 'Bonfolio Pro está activado',
  locked: 'Pro ya no está activo. Tus datos siguen intactos.',
  features: {
    export: {
      title: 'Exporta para tu gestoría',
      description: 'ZIP con CSV o informe en PDF',
    },
    backup: {
      title: 'Copia de seguridad',
      description: 'Todo en un archivo que guardas tú',
    },
    cloudSync: {
      title: 'Sincronizar con la nube',
      description: 'Tus registros, sin los archivos de los recibos',
    },
    nasSync: {
      title: 'Sincronizar con un NAS',
      description: 'Registros y archivos en tu propio servidor',
    },
    themes: {
      title: 'Temas',
      description: 'Cinco colores más, en claro y oscuro',
    },
  },
  notices: {
    pending: {
      title: 'Pago pendiente',
      message: 'Pro se activará automáticamente en cuanto la tienda confirme el pago.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te ha cobrado nada.',
    },
    purchaseFailed: {
      title: 'No se completó la compra',
      message: 'Revisa la conexión y el método de pago, y vuelve a intentarlo.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message:
        'Esta cuenta de la tienda no ha comprado Pro. Usa la cuenta con la que lo compraste.',
    },
    restoreFailed: {
      title: 'No se pudo restaurar',
      message: 'La tienda no confirmó ninguna compra. Revisa la conexión y tu sesión en la tienda.',
    },
    notSaved: {
      title: 'Pro aún no está activado',
      message:
        'Ya tienes Pro, pero este dispositivo no pudo guardarlo. Libera espacio y restaura la compra.',
    },
    refunded: {
      title: 'Pro ya no está activo',
      message:
        'Se reembolsó la compra o cambió la cuenta de la tienda. Todos tus datos siguen aquí.',
    },
    storeUnavailable: {
      title: 'La tienda no está disponible',
      message:
        'Revisa la conexión y tu sesión en la tienda. En algunas regiones no se puede comprar.',
    },
  },
};
