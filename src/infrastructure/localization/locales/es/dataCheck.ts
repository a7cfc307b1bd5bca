export const dataCheck = {
  title: 'Comprobar mis datos',
  start: 'Iniciar comprobación',
  repeat: 'Comprobar de nuevo',
  status: {
    unchecked: '¿Sigue todo en su sitio?',
    intact: 'Todo está en orden',
    problems: 'Hay datos que revisar',
  },
  introduction: 'La comprobación se hace en este dispositivo y no borra nada.',
  intactFiles: {
    one: '%{count} original está tal como lo añadiste.',
    other: '%{count} originales están tal como los añadiste.',
  },
  checks: {
    title: 'Qué se comprueba',
    files: {
      title: 'Archivos originales',
      unchecked: 'Se comparan con su suma de verificación',
      passed: 'Ninguno falta ni está dañado',
      found: {
        one: 'Falta o está dañado en %{count} recibo',
        other: 'Faltan o están dañados en %{count} recibos',
      },
    },
    records: {
      title: 'Registros',
      unchecked: 'Recibos, carpetas y trayectos se pueden leer',
      passed: 'Todos se pueden leer',
      found: {
        one: '%{count} parte de los datos no se puede leer',
        other: '%{count} partes de los datos no se pueden leer',
      },
    },
    unreferencedFiles: {
      title: 'Archivos sin recibo',
      unchecked: 'Vuelven a tu Bandeja',
      passed: 'No hay ninguno',
      found: {
        one: '%{count} archivo ha vuelto a tu Bandeja',
        other: '%{count} archivos han vuelto a tu Bandeja',
      },
    },
  },
  progressTitle: 'Comprobando tus datos',
  progressCount: 'Archivo %{checked} de %{total}',
  failureTitle: 'La comprobación no terminó',
  failureMessage: 'No se ha perdido nada. Inténtalo de nuevo.',
  problems: {
    title: 'Recibos afectados',
    advice:
      'Sus datos están a salvo. Al restaurar una copia vuelven los originales. Si sincronizas, el archivo puede estar en tu otro dispositivo.',
    missing: 'Falta',
    damaged: 'Dañado',
  },
  nasRepair: {
    repaired: {
      one: 'Se restauró %{count} original dañado desde tu NAS.',
      other: 'Se restauraron %{count} originales dañados desde tu NAS.',
    },
    failed: 'No se pudo restaurar desde tu NAS',
  },
  unreadable: {
    title: 'Algunos datos no se pueden leer',
    message: 'Las listas y los totales pueden estar incompletos.',
    action: 'Revisar',
    advice:
      'Reinicia primero el dispositivo. Si no basta, una copia de seguridad anterior puede recuperar los registros: guarda una copia nueva, reinstala la app y restaura las dos. No desinstales la app antes de guardar la copia nueva.',
  },
};
