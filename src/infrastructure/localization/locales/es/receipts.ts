export const receipts = {
  untitled: 'Recibo sin nombre',
  noDate: 'Sin fecha',
  flags: {
    recognizing: 'Leyendo…',
    unrecognized: 'Sin leer',
    duplicate: 'Posible duplicado',
    rateMissing: 'Falta el cambio',
    incomplete: 'Incompleto',
  },
  duplicate: {
    sameFile: 'Ya guardaste un recibo con el mismo archivo.',
    sameValues: 'Ya guardaste un recibo con la misma fecha, total y comercio.',
    samePayment: 'Un registro con el mismo total y una fecha cercana podría ser el mismo pago.',
    openExisting: 'Abrir el existente',
    saveAnyway: 'Guardar de todos modos',
  },
  deletion: {
    title: {
      one: '¿Eliminar este recibo?',
      other: '¿Eliminar %{count} recibos?',
    },
    message: 'Los recibos se guardan %{dayCount} días en «Eliminados recientemente», en Ajustes.',
    confirm: {
      one: 'Eliminar recibo',
      other: 'Eliminar %{count} recibos',
    },
    done: {
      one: '%{count} recibo eliminado',
      other: '%{count} recibos eliminados',
    },
  },
  errors: {
    rateNotSaved: 'No se pudo guardar un tipo de cambio. Revisa el espacio libre.',
    purgeFailed: 'No se pudieron borrar los recibos antiguos de «Eliminados recientemente».',
  },
  scanReceipt: 'Escanear un recibo',
};
