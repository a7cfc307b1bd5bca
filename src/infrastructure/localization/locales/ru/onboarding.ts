export const onboarding = {
  welcome: {
    title: 'Все чеки готовы\nк отчётности',
    benefits: {
      scanning: 'Сняли, проверили, готово',
      areas: 'Работа, личное и аренда — отдельно',
      privacy: 'Без аккаунта, рекламы и слежки',
    },
    start: 'Начать',
    returningUser: 'Я уже пользуюсь Bonfolio',
  },
  receipt: {
    merchant: 'КАНЦТОВАРЫ «ЛИСТОК»',
    address: 'ул. Садовая, 8 · Казань',
    date: '16.12.26',
    number: '14:32 Чек 4471',
    notebook: 'Тетрадь А5',
    pencils: 'Карандаш',
    pen: 'Ручка',
    total: 'ИТОГО',
    tax: 'в т. ч. НДС',
    footer: 'Спасибо!',
  },
  callouts: {
    date: 'Дата',
    total: 'Итого',
    area: 'Раздел',
  },
  setup: {
    step: 'Шаг 2 из 2',
    title: 'Где вы платите налоги',
    message: 'От этого зависят папки, валюта и термины.',
    submit: 'Создать папки',
  },
  returningUser: {
    title: 'С возвращением',
    message: 'Перенесите данные на это устройство.',
    backup: {
      title: 'Восстановить из копии',
      description: 'Записи и файлы чеков',
    },
    cloudSync: {
      title: 'Ввести код восстановления',
      description: 'Записи из облака',
    },
    nasSync: {
      title: 'Подключить NAS',
      description: 'Записи и файлы с вашего сервера',
    },
    proHint:
      'Уже купили Pro? На следующем шаге выберите «Восстановить покупку». Платить снова не нужно.',
  },
};
