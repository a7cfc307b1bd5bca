export const recurring = {
  repeat: 'Repetir',
  repeatHint: 'Para alquileres, suscripciones y otros importes fijos',
  intervals: {
    never: 'Nunca',
    monthly: 'Cada mes',
    quarterly: 'Cada trimestre',
    yearly: 'Cada año',
  },
  nextDate: 'próximo: %{date}',
  endDate: 'finalizado el %{date}',
  preview: {
    next: 'El próximo registro se añadirá el %{date}.',
    withPast: {
      one: 'Al guardar se añade también %{count} registro ya vencido. El próximo será el %{date}.',
      other:
        'Al guardar se añaden también %{count} registros ya vencidos. El próximo será el %{date}.',
    },
  },
  added: {
    one: '%{count} registro periódico añadido',
    other: '%{count} registros periódicos añadidos',
  },
  notAdded:
    'No se han podido añadir los registros periódicos. Bonfolio lo reintentará cuando vuelvas a abrirlo.',
  sections: {
    running: 'Próximos',
    ended: 'Finalizados',
  },
  empty: {
    title: 'Sin registros periódicos',
    message:
      'Anota una vez el alquiler o una suscripción y elige «Repetir». Bonfolio lo añadirá cada mes, trimestre o año.',
  },
  newEntry: 'Nuevo registro',
  creationHint: 'Para añadir otro, elige «Repetir» en un recibo o en un registro nuevo.',
  amount: {
    label: 'Importe',
    hint: 'El nuevo importe se aplica desde el %{date}. Los registros anteriores no cambian.',
    taxHint: 'Los impuestos cambian en proporción al importe.',
    invalid: 'Introduce un importe distinto de 0, como %{example}.',
    saved: 'Importe cambiado para los próximos registros',
  },
  end: {
    action: 'Dejar de repetir',
    title: '¿Dejar de repetir?',
    message: 'No se añadirán más registros de «%{name}». Los existentes se conservan.',
    done: 'Ya no se repite',
  },
  match: {
    compare: 'Comparar',
    title: '¿Ya está anotado?',
    filelessEntry:
      '«%{name}» (%{date}) tiene el mismo total y ningún archivo. Adjunta este recibo para que cuente solo una vez.',
    filedPayment:
      'Este registro periódico aún no cuenta porque «%{name}» (%{date}) tiene el mismo total. Elimínalo si es el mismo pago.',
  },
  attach: {
    offer: 'Adjuntar a ese registro',
    title: '¿Adjuntar a este registro?',
    message:
      'El registro conserva su fecha y su carpeta, y recibe el archivo y los datos que le falten. El recibo sale de la Bandeja.',
    confirm: 'Adjuntar recibo',
    keepBoth: 'Conservar ambos',
    done: 'Recibo adjuntado',
    changed: 'No se ha adjuntado nada porque el registro ha cambiado entretanto.',
  },
};
