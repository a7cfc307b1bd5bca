export const navigation = {
  tabs: {
    Home: 'Главная',
    Inbox: 'Входящие',
    Folders: 'Папки',
    Mileage: 'Поездки',
    Settings: 'Настройки',
  },
  inboxCountHint: 'На проверку: %{count}',
  addReceipt: 'Добавить чек',
  storedOnDevice: 'Хранится на этом устройстве',
};
