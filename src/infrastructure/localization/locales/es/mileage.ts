export const mileage = {
  vehicles: {
    car: 'Coche',
    motorcycle: 'Moto',
    bike: 'Bici',
  },
  units: {
    km: 'km',
    mi: 'mi',
  },
  tripCount: {
    one: '%{count} trayecto',
    other: '%{count} trayectos',
  },
  trip: 'Trayecto',
  trips: 'Trayectos',
  addTrip: 'Añadir trayecto',
  newTrip: 'Nuevo trayecto',
  saveTrip: 'Guardar trayecto',
  repeatTrip: 'Repetir hoy',
  saved: 'Trayecto guardado',
  allowance: 'Compensación',
  yearAllowance: 'Compensación en %{year}',
  otherTotal: 'Además, %{total}',
  vehicleRates: {
    car: 'Tarifa coche',
    motorcycle: 'Tarifa moto',
    bike: 'Tarifa bici',
  },
  noRate: 'Sin tarifa',
  recentRoutes: 'Rutas recientes',
  empty: {
    title: 'Aún no hay trayectos',
    yearTitle: 'Sin trayectos en %{year}',
    message: 'Anota un trayecto y Bonfolio calcula la compensación según la distancia.',
  },
  fields: {
    from: 'Desde',
    to: 'Hasta',
    distance: 'Distancia',
    oneWayDistance: 'Solo ida',
    isRoundTrip: 'Ida y vuelta',
    date: 'Fecha',
    purpose: 'Motivo',
    property: 'Inmueble',
    vehicle: 'Vehículo',
    rate: 'Tarifa por %{unit}',
  },
  placeholders: {
    from: 'Punto de partida',
    to: 'Destino',
    purpose: 'Visita a cliente, entrega…',
    property: 'Elige un inmueble',
  },
  errors: {
    invalidDistance: 'Introduce una distancia mayor que 0 y de hasta %{maxDistance}.',
    roundTripTooLong:
      'La ida y la vuelta pueden sumar hasta %{maxDistance}. Anótalas como dos trayectos.',
    invalidRate: 'Introduce una tarifa de 0 a %{maxRate}.',
    propertyRequired: 'Elige el inmueble al que corresponde este trayecto.',
    tooLong: 'Usa como máximo %{maxLength} caracteres.',
  },
  location: {
    from: 'Usar la ubicación actual como punto de partida',
    to: 'Usar la ubicación actual como destino',
    disclosure: 'Usar tu ubicación envía tus coordenadas a %{provider}.',
    denied: 'La ubicación está desactivada. Escribe la dirección.',
    unavailable:
      'No se ha encontrado tu dirección. Revisa la conexión y la ubicación, o escríbela.',
  },
  rateNotices: {
    unknown:
      'No se conoce ninguna tarifa para este vehículo, fecha y país. Introduce la tuya o anota solo la distancia.',
    carriedOver:
      'Es la tarifa de %{publishedYear}. Bonfolio no tiene una más reciente, así que compruébala.',
    reference:
      'Esta tarifa es solo orientativa. Está fijada para asalariados y puede no aplicarse a autónomos.',
  },
  rates: {
    title: 'Tarifas por distancia',
    hint: 'Los trayectos nuevos usan estas tarifas. Los guardados conservan la suya.',
    sources: {
      official: 'Tarifa estándar',
      reference: 'Valor orientativo',
      carriedOver: 'De un año anterior',
      custom: 'Tu tarifa',
      unknown: 'Añade la tuya',
    },
    upcoming: '%{rate} desde el %{date}',
    startDate: 'A partir del',
    saved: 'Tarifa guardada',
    reset: 'Restablecer',
    resetDone: 'Tarifa restablecida',
  },
  deletion: {
    action: 'Eliminar trayecto',
    title: '¿Eliminar este trayecto?',
    message: 'Su distancia y su compensación dejarán de contar en los totales.',
    done: 'Trayecto eliminado',
  },
};
