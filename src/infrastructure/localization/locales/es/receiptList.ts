export const receiptList = {
  select: 'Seleccionar',
  selectAll: 'Todos',
  deselectAll: 'Ninguno',
  selectedCount: {
    one: '%{count} seleccionado',
    other: '%{count} seleccionados',
  },
  total: '%{total} en total',
  partialTotal: '%{total} · %{count} sin contar',
  move: {
    action: 'Mover a carpeta',
    title: 'Mover a',
    confirm: {
      one: 'Mover %{count} recibo',
      other: 'Mover %{count} recibos',
    },
    keepCategory: 'No cambiar',
    destination: 'Se archivará en %{area} › %{folder}',
    limit: 'Puedes mover hasta %{count} recibos a la vez.',
    applyLimit: 'Primeros %{count}',
    done: {
      one: '%{count} recibo movido',
      other: '%{count} recibos movidos',
    },
    newIncome: {
      one: '%{count} cuenta ahora como ingreso',
      other: '%{count} cuentan ahora como ingresos',
    },
  },
  duplicates: {
    title: {
      one: '%{count} posible duplicado',
      other: '%{count} posibles duplicados',
    },
    message: 'Un recibo archivado dos veces cuenta doble. Los omitidos se quedan en la Bandeja.',
    more: 'y %{count} más',
    skip: 'Omitir duplicados',
    moveAll: 'Mover todos igualmente',
  },
  trash: {
    title: 'Eliminados recientemente',
    retention:
      'Los recibos eliminados se guardan aquí %{dayCount} días. Después se borran para siempre.',
    deletedReceipt: 'Recibo eliminado',
    emptyTitle: 'No hay recibos eliminados',
    remainingDays: {
      one: 'Queda %{count} día',
      other: 'Quedan %{count} días',
    },
    restore: 'Restaurar',
    restored: {
      one: '%{count} recibo restaurado',
      other: '%{count} recibos restaurados',
    },
    purge: 'Eliminar para siempre',
    purgeTitle: {
      one: '¿Eliminar este recibo para siempre?',
      other: '¿Eliminar %{count} recibos para siempre?',
    },
    purgeMessage: 'También se eliminan las imágenes y los archivos. No se puede deshacer.',
    purged: {
      one: '%{count} recibo eliminado para siempre',
      other: '%{count} recibos eliminados para siempre',
    },
  },
};
