export const sync = {
  title: 'Sincronización',
  modes: {
    title: 'Sincronizar con',
    off: 'Nada',
    cloud: 'Nube',
    nas: 'Mi NAS',
  },
  activeMode: {
    cloud: 'Sincronización con la nube activa',
    nas: 'Sincronización con el NAS activa',
  },
  off: {
    title: 'Sincronización desactivada',
    message:
      'Tus cambios se quedan en este dispositivo. Elige Nube o Mi NAS para tener varios dispositivos al día.',
  },
  turnOff: {
    title: '¿Dejar de sincronizar?',
    message:
      'No se borra nada, ni aquí ni en el servidor. Este dispositivo deja de enviar y recibir cambios.',
    action: 'Dejar de sincronizar',
  },
  cloud: {
    title: 'Tus registros en cada dispositivo',
    message: 'Sin crear una cuenta. Un código de recuperación conecta tus otros dispositivos.',
    scope:
      'La nube guarda los registros, no las fotos ni los PDF. Para eso, usa un NAS o una copia de seguridad.',
    replacesNas: 'Este dispositivo dejará de sincronizar con el NAS.',
    turnOn: 'Sincronizar con la nube',
    startAgain: 'Empezar con un código nuevo',
    devices: 'Otros dispositivos',
  },
  deletion: {
    action: 'Borrar mis datos de la nube',
    title: '¿Borrar tus datos de la nube?',
    message:
      'Tus registros se borran de la nube para siempre y tu código deja de funcionar. Cada dispositivo conserva su copia.',
    confirm: 'Borrar de la nube',
    done: 'Datos borrados de la nube',
    failed: 'No se completó el borrado',
  },
  nas: {
    server: 'Servidor WebDAV',
    url: 'URL del servidor',
    user: 'Usuario',
    password: 'Contraseña',
    urlRequired: 'Escribe la dirección WebDAV de tu servidor.',
    scope: 'Un NAS guarda tus registros y también las fotos y los PDF.',
    retention: 'Si eliminas un recibo definitivamente, su archivo y sus datos siguen en el NAS.',
    plainHttp:
      'Con http://, tu contraseña y tus recibos viajan sin cifrar. Úsalo solo en una red de confianza.',
    replacesCloud: 'Al guardar, este dispositivo dejará de sincronizar con la nube.',
    test: 'Probar conexión',
    testSucceeded: 'La conexión funciona',
  },
  emptyTarget: {
    title: 'No hay datos de Bonfolio',
    message: 'Revisa lo que has escrito, o configura este dispositivo y sincroniza desde aquí.',
    action: 'Configurar este dispositivo',
  },
  status: {
    title: 'Estado',
    syncNow: 'Sincronizar ahora',
    syncing: 'Sincronizando…',
    lastSynced: 'Última vez',
    never: 'Nunca',
    today: 'Hoy, %{time}',
    waiting: 'Por subir',
    nothing: 'Nada',
    recordCount: {
      one: '%{count} registro',
      other: '%{count} registros',
    },
    fileCount: {
      one: '%{count} archivo',
      other: '%{count} archivos',
    },
    files: 'Transfiriendo archivos',
    fileProgress: '%{completed} de %{total}',
  },
  paused: {
    title: 'Sincronización en pausa',
    lastSynced: 'Última vez: %{time}.',
    neverSynced: 'Aún sin sincronizar.',
    nextTry: 'Próximo intento: %{time}.',
    retrying: 'Reintentando…',
    dataIsSafe: 'Todo está a salvo en este dispositivo.',
    retry: 'Repetir',
    fix: 'Resolver',
    unlock: 'Desbloquear',
  },
  reports: {
    title: 'Sin sincronizar',
    dismiss: 'Descartar',
    unknownRecord: 'Un cambio de otro dispositivo',
    recurringEntries: 'Registro periódico',
    taxSettings: 'Ajuste fiscal',
    problems: {
      invalid:
        'Se omitieron datos dañados. Guarda el registro de nuevo en un dispositivo donde esté bien.',
      rejected: 'El servidor lo rechazó. Edítalo y guárdalo de nuevo.',
      unreadable: 'No se puede leer en este dispositivo. Comprueba tus datos en Ajustes.',
      fileTooLarge: 'Su archivo supera el límite de subida de tu servidor.',
      corruptFile: 'Su archivo está dañado y no se copió.',
    },
  },
  code: {
    title: 'Código de recuperación',
    description: 'Conecta otro dispositivo a estos datos',
    heading: 'Guarda este código en otro lugar',
    message:
      'En un gestor de contraseñas o en papel. Si pierdes tus dispositivos, es la única forma de recuperar tus datos de la nube.',
    warning: 'Quien tenga este código puede leer y cambiar tus registros.',
    creating: 'Creando tu código…',
    unavailable: 'Tu código aparecerá al reanudarse la sincronización.',
    copy: 'Copiar código',
    copied: 'Código copiado',
    copyFailed: 'No se pudo copiar. Anota el código.',
    done: 'Ya lo he guardado',
  },
  replacement: {
    action: 'Cambiar el código',
    description: 'Si perdiste un dispositivo o alguien vio el código',
    title: '¿Cambiar tu código?',
    message:
      'El código anterior deja de funcionar y tus otros dispositivos se desconectan. Conservan sus datos y vuelven a sincronizar al introducir el nuevo.',
    confirm: 'Cambiar y desconectar',
  },
  entry: {
    title: 'Introducir un código',
    description: 'Se une a la nube de otro dispositivo',
    heading: 'Trae tus registros de la nube',
    message:
      'Usa el código que guardaste o búscalo en tu otro dispositivo, en Ajustes, Sincronizar con la nube.',
    required: 'Escribe tu código de recuperación.',
    mergeNote: 'Los registros de este dispositivo se conservan y se añaden a esos datos.',
    accountNote:
      'Este dispositivo ya tiene datos en la nube. Bórralos antes o guarda su código: después solo podrás acceder con él.',
    submit: 'Conectar',
  },
  failures: {
    unreachable: {
      cause: 'No hay conexión con la nube.',
      advice: 'Revisa tu conexión a internet.',
    },
    timeout: {
      cause: 'El servidor tardó demasiado.',
      advice: 'Prueba con una conexión mejor.',
    },
    serverError: {
      cause: 'El servidor devolvió un error.',
      advice: 'Inténtalo más tarde.',
    },
    notConfigured: {
      cause: 'Esta versión de la app no incluye la nube.',
      advice: 'Usa un NAS o una copia de seguridad.',
    },
    signInRefused: {
      cause: 'La nube rechazó este dispositivo.',
      advice: 'Inténtalo más tarde.',
    },
    signedOut: {
      cause: 'Este dispositivo se desconectó.',
      advice:
        'Se cambió el código o se borraron los datos. Introduce el código actual o empieza con uno nuevo.',
    },
    permissionDenied: {
      cause: 'La nube denegó el acceso.',
      advice: 'Restaura tu compra en Ajustes y reinténtalo.',
    },
    purchaseNotVerified: {
      cause: 'No se pudo confirmar tu compra.',
      advice: 'Usa la cuenta de la tienda con la que compraste Pro.',
    },
    invalidRecoveryCode: {
      cause: 'Este código no funciona.',
      advice: 'Revisa los 32 caracteres. Un código sustituido ya no es válido.',
    },
    invalidUrl: {
      cause: 'No es una dirección web.',
      advice: 'Ejemplo: https://nas.example.com/bonfolio.',
    },
    insecureUrl: {
      cause: 'http:// solo funciona en tu red local.',
      advice: 'Usa la dirección con https://.',
    },
    wrongPassword: {
      cause: 'Usuario o contraseña incorrectos.',
      advice: 'Escribe los que usas en tu NAS.',
    },
    unsupportedAuthentication: {
      cause: 'Tu NAS pide un tipo de acceso no compatible.',
      advice: 'Activa la autenticación básica para WebDAV.',
    },
    untrustedCertificate: {
      cause: 'El certificado de tu NAS no es de confianza.',
      advice: 'Instala uno válido, por ejemplo de Let’s Encrypt.',
    },
    redirected: {
      cause: 'Esta dirección redirige a otra.',
      advice: 'Escribe la dirección WebDAV final.',
    },
    notWebDav: {
      cause: 'No hay una carpeta WebDAV en esta dirección.',
      advice: 'Activa WebDAV en tu NAS y revisa el puerto y la ruta.',
    },
    noWritePermission: {
      cause: 'Este usuario no puede escribir en la carpeta.',
      advice: 'Dale permiso de escritura en tu NAS.',
    },
    fileTooLarge: {
      cause: 'Una subida es demasiado grande para tu NAS.',
      advice: 'Aumenta el límite del servidor.',
    },
    corruptTransfer: {
      cause: 'Una transferencia llegó dañada.',
      advice: 'Revisa la conexión y reinténtalo.',
    },
    diskFull: {
      cause: 'Tu NAS está lleno.',
      advice: 'Libera espacio o amplía la cuota.',
    },
    proRequired: {
      cause: 'Sincronizar requiere Bonfolio Pro.',
      advice: 'Desbloquea Pro o restaura tu compra.',
    },
    newerFormat: {
      cause: 'Actualiza Bonfolio para continuar.',
      advice: 'Otro dispositivo usa una versión más reciente.',
    },
    deviceFull: {
      cause: 'Este dispositivo no tiene espacio.',
      advice: 'Libera almacenamiento.',
    },
    deviceError: {
      cause: 'Este dispositivo no pudo leer o guardar sus datos.',
      advice: 'Reinicia la app.',
    },
  },
  nasFailures: {
    unreachable: {
      cause: 'Tu NAS no responde.',
      advice: 'Revisa la dirección y tu red.',
    },
    signedOut: {
      cause: 'Faltan tus datos de acceso al NAS.',
      advice: 'Escribe de nuevo el usuario y la contraseña.',
    },
    permissionDenied: {
      cause: 'Este usuario no puede abrir la carpeta.',
      advice: 'Dale acceso en tu NAS.',
    },
  },
};
