export const folders = {
  picker: {
    title: 'Elige una carpeta',
    keepInInbox: 'Dejar en la Bandeja',
    keepInInboxHint: 'No cuenta hasta que lo archives',
    empty: 'Aún no hay carpetas. Toca «Nueva carpeta» para crear una.',
  },
  newFolder: 'Nueva carpeta',
  editFolder: 'Editar carpeta',
  createFolder: 'Crear carpeta',
  deleteFolder: 'Eliminar carpeta',
  name: 'Nombre',
  area: 'Ámbito',
  incomeFolder: 'Carpeta de ingresos',
  incomeFolderHint: 'Sus recibos cuentan como ingresos',
  deleted: 'Carpeta eliminada',
  missing: 'Esta carpeta ya no existe.',
  nameErrors: {
    empty: 'Escribe un nombre.',
    tooLong: 'Usa como máximo %{maxLength} caracteres.',
    duplicate: 'Este ámbito ya tiene una carpeta con ese nombre.',
  },
  notEmpty: {
    receipts: {
      one: 'Solo se pueden eliminar carpetas vacías. Mueve antes su recibo.',
      other: 'Solo se pueden eliminar carpetas vacías. Mueve antes sus %{count} recibos.',
    },
    trips: 'Hay trayectos que usan esta carpeta. Cámbialos antes.',
    recurringEntries: 'Un registro periódico usa esta carpeta. Finalízalo antes.',
  },
};
