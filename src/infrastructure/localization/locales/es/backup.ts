export const backup = {
  title: 'Copia de seguridad',
  status: {
    never: 'Aún no hay copia',
    today: 'Copia hecha hoy',
    yesterday: 'Copia hecha ayer',
    date: 'Copia del %{date}',
    deviceOnly: {
      one: '%{count} original solo está en este dispositivo',
      other: '%{count} originales solo están en este dispositivo',
    },
    size: '%{megabytes}\u00a0MB',
  },
  create: {
    action: 'Crear copia',
    hint: 'La copia es un solo archivo con todos tus registros y originales. No está cifrada: guárdala en un lugar privado, fuera de este dispositivo.',
    progressTitle: 'Creando tu copia',
    progressNote: 'Podrás guardar o compartir el archivo cuando esté comprobado.',
    failureTitle: 'No se pudo crear la copia',
    failureMessage: 'Tus datos no han cambiado. Inténtalo de nuevo.',
  },
  ready: {
    title: 'Tu copia está lista',
    message: 'Elige dónde guardarla.',
    save: 'Guardar copia',
  },
  incomplete: {
    title: 'La copia no está completa',
    message: 'Solo falta lo que se indica aquí.',
    omittedFiles: {
      one: '%{count} original está dañado o no está en este dispositivo.',
      other: '%{count} originales están dañados o no están en este dispositivo.',
    },
    unreadableRecords:
      'Algunos registros de este dispositivo no se pueden leer. Conserva tus copias anteriores.',
    save: 'Guardar de todos modos',
  },
  restore: {
    section: 'Restaurar',
    action: 'Restaurar desde un archivo',
    actionHint: 'Nada cambia hasta que confirmes',
    welcomeTitle: 'Trae tus datos',
    welcomeMessage:
      'Elige la copia de tu dispositivo anterior para traer tus recibos, carpetas, trayectos y ajustes fiscales.',
    pickerFailed: 'No se pudo abrir el archivo. Inténtalo de nuevo.',
    checkingTitle: 'Comprobando la copia',
    checkingNote: 'Nada cambia hasta que confirmes.',
    mergingTitle: 'Restaurando tus datos',
    mergingNote: 'Mantén Bonfolio abierto hasta que termine.',
    restored: 'Copia restaurada',
    upToDateTitle: 'Nada que restaurar',
    upToDateMessage: 'Este dispositivo ya tiene todo lo que hay en esa copia.',
    failureTitle: 'La restauración no terminó',
    failureMessage: 'No se ha perdido nada. Restaura el mismo archivo otra vez para terminar.',
  },
  invalid: {
    title: 'No se puede restaurar este archivo',
    incompleteArchive:
      'Está incompleto o no es un archivo ZIP. Descárgalo o cópialo de nuevo. No se ha cambiado nada.',
    unrelatedArchive:
      'No es una copia de Bonfolio. Busca un nombre que empiece por «Bonfolio-backup». No se ha cambiado nada.',
    multipleBackups:
      'Contiene varias copias. Comprime cada una por separado. No se ha cambiado nada.',
    newerVersion:
      'Se creó con una versión más reciente de Bonfolio. Actualiza la app. No se ha cambiado nada.',
    damaged:
      'Está dañado, se ha editado o tiene contraseña. Prueba con otra copia. No se ha cambiado nada.',
  },
  plan: {
    title: '¿Restaurar esta copia?',
    createdAt: 'Copia del %{date}, %{time}',
    additions: 'Se añadirá',
    changes: 'Cambiará',
    rows: {
      receipts: 'Recibos',
      files: 'Archivos originales',
      trips: 'Trayectos',
      folders: 'Carpetas',
      recurringEntries: 'Registros periódicos',
      trashedReceipts: 'Eliminados recientemente',
      updatedRecords: 'Registros más recientes en la copia',
      undeletedRecords: 'Registros eliminados que vuelven',
      taxSettings: 'Ajustes fiscales',
    },
    blockedRecords: {
      one: '%{count} registro no se puede restaurar aquí porque parte de los datos del dispositivo es ilegible. Conserva esta copia.',
      other:
        '%{count} registros no se pueden restaurar aquí porque parte de los datos del dispositivo es ilegible. Conserva esta copia.',
    },
    note: 'No se borra nada y tus cambios recientes se conservan.',
    confirm: 'Restaurar',
  },
};
