export const navigation = {
  tabs: {
    Home: 'Inicio',
    Inbox: 'Bandeja',
    Folders: 'Carpetas',
    Mileage: 'Trayectos',
    Settings: 'Ajustes',
  },
  inboxCountHint: '%{count} por revisar',
  addReceipt: 'Añadir recibo',
  storedOnDevice: 'Guardado en este dispositivo',
};
