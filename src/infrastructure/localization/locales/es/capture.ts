export const capture = {
  addSheet: {
    title: 'Añadir un recibo',
    scan: { title: 'Escanear con la cámara', subtitle: 'Detecta los bordes por ti' },
    photos: { title: 'Elegir de tus fotos', subtitle: 'Una o varias a la vez' },
    documents: { title: 'Importar archivo', subtitle: 'PDF, imagen o XML, hasta 25\u00a0MB' },
    manual: { title: 'Introducir a mano', subtitle: 'Para alquileres y pagos sin recibo' },
    privacyNote: 'El texto se lee en este dispositivo',
  },
  camera: {
    title: 'Escanear',
    photos: 'Fotos',
    importFile: 'Archivos',
    takePhoto: 'Hacer foto',
    retake: 'Repetir',
    turnTorchOn: 'Encender la luz',
    turnTorchOff: 'Apagar la luz',
    hint: 'Encuadra el recibo entero',
    pagesTaken: {
      one: '%{count} página. Añade más o toca «Listo».',
      other: '%{count} páginas. Añade más o toca «Listo».',
    },
    failed: {
      title: 'La cámara no se ha iniciado',
      message: 'Cierra otras apps que usen la cámara e inténtalo de nuevo.',
    },
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'Para escanear, permite la cámara en los ajustes. Aún puedes importar fotos y archivos.',
    },
  },
  pages: {
    title: { one: '%{count} página escaneada', other: '%{count} páginas escaneadas' },
    question: '¿Es un solo recibo o son varios?',
    pageLabel: 'Página %{pageNumber}',
    join: { title: 'Un solo recibo', subtitle: 'Las páginas se unen en un PDF' },
    separate: {
      title: { one: '%{count} recibo por separado', other: '%{count} recibos por separado' },
      subtitle: 'Cada página es un recibo',
    },
    joining: 'Uniendo las páginas',
    joinFailures: {
      tooLarge: 'Juntas, las páginas ocupan más de 25\u00a0MB. Añádelas como recibos por separado.',
      diskFull: 'No hay espacio para unir las páginas. Libera espacio e inténtalo de nuevo.',
      failed: 'No se pudieron unir las páginas. Inténtalo de nuevo o añádelas por separado.',
    },
  },
  discardScan: {
    title: '¿Descartar el escaneo?',
    message: 'Lo que has escaneado aún no se ha guardado.',
    keep: 'Conservar el escaneo',
  },
  picking: 'Cargando archivos',
  importing: {
    title: 'Añadiendo recibos',
    progress: '%{processedFileCount} de %{fileCount}',
  },
  added: { one: '%{count} recibo añadido', other: '%{count} recibos añadidos' },
  review: 'Revisar',
  recognition: {
    title: 'Leyendo tu recibo',
    message: 'Todo ocurre en tu dispositivo.',
    inProgress: 'Buscando fecha, total y comercio',
    pagesRead: 'Página %{readPageCount} de %{pageCount} leída',
    skip: 'Introducir los datos a mano',
  },
  failures: {
    tooLarge: {
      title: 'El archivo es demasiado grande',
      message: 'Los archivos pueden ocupar hasta 25\u00a0MB.',
    },
    empty: {
      title: 'El archivo está vacío',
      message: 'No tiene contenido. Descárgalo o guárdalo de nuevo.',
    },
    unsupported: {
      title: 'Tipo de archivo no compatible',
      message: 'Solo se admiten archivos PDF, JPEG, PNG, HEIC y XML.',
    },
    unreadable: {
      title: 'No se pudo abrir el archivo',
      message: 'No está disponible. Descárgalo en este dispositivo y añádelo de nuevo.',
    },
    diskFull: {
      title: 'El almacenamiento está lleno',
      message: 'Libera espacio e inténtalo de nuevo.',
    },
    writeFailed: {
      title: 'No se pudo guardar el archivo',
      message: 'Hubo un error al guardar. Inténtalo de nuevo.',
    },
  },
  failureSheet: {
    title: { one: '%{count} archivo sin añadir', other: '%{count} archivos sin añadir' },
    notAdded: 'No se ha añadido',
    unnamedFile: 'Un archivo compartido',
    fileSize: '%{megabytes} MB',
    chooseAnotherFile: 'Elegir otro archivo',
  },
  errors: {
    cameraFailed: 'No se pudo abrir la cámara. Inténtalo de nuevo.',
    photoFailed: 'No se pudo hacer la foto. Inténtalo de nuevo.',
    pickerFailed: 'No se pudo abrir lo que has elegido. Inténtalo de nuevo.',
    settingsFailed: 'No se pudieron abrir los ajustes. Ábrelos desde la pantalla de inicio.',
    incomingFailed: 'No se pudieron recibir los archivos compartidos. Vuelve a abrir Bonfolio.',
    recognitionNotSaved:
      'No se pudieron guardar los datos leídos de un recibo. Comprueba el espacio libre.',
  },
};
