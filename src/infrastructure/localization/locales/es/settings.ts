export const settings = {
  sections: {
    general: 'General',
    data: 'Tus datos',
    about: 'Acerca de',
  },
  rows: {
    taxCountry: 'País fiscal',
    language: 'Idioma',
    currency: 'Moneda principal',
    allowanceRate: 'Tarifa por distancia',
    export: 'Exportar',
    theme: 'Tema',
    recurringEntries: 'Registros periódicos',
    privacy: 'Privacidad',
    version: 'Versión',
  },
  deviceLanguage: 'El del dispositivo',
  taxSaved: 'Ajustes fiscales guardados',
  syncStatus: {
    off: 'Inactiva',
    idle: 'Activa',
    syncing: 'En curso',
    paused: 'En pausa',
  },
  regime: {
    title: 'Régimen fiscal',
    required: 'Elige tu régimen fiscal para continuar.',
  },
  vat: {
    titles: {
      vat: 'Facturo con IVA',
      salesTax: 'Cobro impuesto de ventas',
    },
    hints: {
      DE: 'Desactívalo si eres pequeño empresario (Kleinunternehmer) o no tienes negocio.',
      ES: 'Desactívalo si tu actividad está exenta de IVA o no tienes negocio.',
      US: 'Actívalo si añades el impuesto de ventas a lo que pagan tus clientes.',
      RU: 'Actívalo si tus facturas llevan IVA.',
    },
    latestYear: 'Desde %{year}',
    earliestYear: '%{year} y antes',
  },
  countryChange: {
    title: 'Con este cambio',
    addFolders: {
      one: 'Añadir %{count} carpeta',
      other: 'Añadir %{count} carpetas',
    },
    currentCurrency: 'Tu moneda principal actual es %{currency}',
    note: 'Cambian los términos fiscales y los valores por defecto. Tus recibos, carpetas y trayectos se conservan.',
  },
  currency: {
    title: '¿Mostrar los totales en %{currency}?',
    message:
      'Los totales de todos los años y los registros nuevos usarán %{currency}. Los recibos y trayectos conservan sus importes.',
    confirm: 'Cambiar a %{currency}',
    warningTitle: {
      one: '%{count} recibo necesita otro tipo de cambio',
      other: '%{count} recibos necesitan otro tipo de cambio',
    },
    warningMessage:
      'El cambio de cada fecha se consulta en línea. Si lo escribiste tú, abre el recibo y vuelve a guardarlo. Sin el nuevo cambio, el recibo no cuenta en los totales.',
  },
  theme: {
    appearance: 'Apariencia',
    colorSchemes: {
      system: 'Sistema',
      light: 'Clara',
      dark: 'Oscura',
    },
    color: 'Color',
    colors: {
      navy: 'Marino',
      forest: 'Bosque',
      violet: 'Violeta',
      rose: 'Rosa',
      copper: 'Cobre',
      graphite: 'Grafito',
    },
  },
  privacy: {
    title: 'Se lee y se guarda en este dispositivo',
    message:
      'Bonfolio no tiene cuentas, anuncios ni rastreo propio. Esto es todo lo que sale de este dispositivo.',
    automaticSection: 'Automáticamente',
    optionalSection: 'Solo si tú lo decides',
    labels: {
      trigger: 'Cuándo',
      content: 'Qué',
      recipient: 'A quién',
    },
    exchangeRates: {
      title: 'Tipos de cambio',
      trigger: 'Un recibo no está en tu moneda principal y aún no tiene tipo de cambio.',
      content: 'Su fecha y los dos códigos de moneda. Nunca el importe, el comercio ni el archivo.',
      recipient:
        'Al servidor de Bonfolio en Google Firebase, que consulta al Banco Central Europeo o al Banco de Rusia.',
    },
    purchase: {
      title: 'Compra de Pro',
      trigger: 'Abres la app, miras el precio, compras Pro o lo restauras.',
      content:
        'Una consulta sobre Pro y, al comprar en App Store, un identificador aleatorio. Bonfolio nunca ve tu nombre ni tus datos de pago.',
      recipient: 'A App Store o Google Play.',
    },
    diagnostics: {
      title: 'Diagnóstico del escáner',
      trigger:
        'Escaneas o añades un recibo. Bonfolio desactiva los informes del lector de texto, pero no puede hacerlo con el escáner de los Servicios de Google Play.',
      content:
        'Datos del dispositivo y de la app, un identificador de instalación, tiempos, formato y tamaño de imagen, y códigos de error. Según Google, ni imágenes ni texto.',
      recipient: 'A Google.',
    },
    deviceBackup: {
      title: 'Copia del dispositivo',
      trigger: 'Tu iPhone o iPad hace su propia copia de seguridad, si la tienes activada.',
      content: 'Tus registros, los archivos de los recibos y los ajustes.',
      recipient: 'A tu cuenta de iCloud o a tu ordenador.',
    },
    cloudSync: {
      title: 'Sincronización con la nube',
      trigger:
        'Mientras está activa, y al introducir un código de recuperación o borrar tus datos de la nube.',
      content:
        'Los datos de los recibos con su texto reconocido, carpetas, trayectos, registros periódicos y ajustes fiscales; también un identificador anónimo, tu código de recuperación y la prueba de compra. Nunca los archivos.',
      recipient:
        'A la base de datos de Bonfolio en Google Firebase. El envío va cifrado, pero no de extremo a extremo. Los datos quedan allí hasta que los borres.',
    },
    nasSync: {
      title: 'Sincronización con un NAS',
      trigger: 'Mientras está activa y al probar la conexión.',
      content:
        'Tus registros con su texto reconocido, los archivos, los ajustes fiscales, y tu usuario y contraseña del NAS.',
      recipient:
        'Solo al servidor que indiques. Una dirección http no va cifrada, por eso solo funciona en una red local.',
    },
    location: {
      title: 'Ubicación',
      trigger: 'Usas tu ubicación actual en un trayecto.',
      content:
        'Tus coordenadas, una vez, para encontrar la dirección. Bonfolio solo guarda la dirección.',
      recipient:
        'Al servicio de direcciones del dispositivo: Apple o, en Android, normalmente Google.',
    },
    sharing: {
      title: 'Exportar, copiar y compartir',
      trigger: 'Compartes un recibo, una exportación o una copia de seguridad.',
      content:
        'Ese archivo. No va cifrado y nunca incluye tu contraseña del NAS ni tu código de recuperación.',
      recipient: 'A la app o persona que elijas.',
    },
    androidBackupNote: 'Bonfolio no se incluye en la copia en la nube de Android.',
    ipAddressNote: 'Como en cualquier conexión, cada servidor ve también tu dirección IP.',
  },
};
