export const inbox = {
  summary: {
    one: '%{count} recibo, aún sin contar',
    other: '%{count} recibos, aún sin contar',
  },
  reviewAll: 'Revisar todos',
  moveTo: 'Mover a %{folder}',
  retryRecognition: 'Volver a leer',
  pdfSource: '%{source} (PDF)',
  sources: {
    camera: 'Escaneado',
    import: 'Importado',
    share: 'Compartido',
    shortcut: 'Atajo',
    manual: 'Manual',
    recurring: 'Periódico',
  },
  empty: {
    title: 'Nada que revisar',
    message:
      'Los escaneos y archivos que compartas con Bonfolio esperan aquí hasta que los archives.',
  },
};
