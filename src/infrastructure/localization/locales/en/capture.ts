export const capture = {
  addSheet: {
    title: 'Add a receipt',
    scan: { title: 'Scan with camera', subtitle: 'Finds the edges for you' },
    photos: { title: 'Choose from photos', subtitle: 'One or several at once' },
    documents: { title: 'Import file', subtitle: 'PDF, image or e-invoice, up to 25\u00a0MB' },
    manual: { title: 'Enter manually', subtitle: 'For rent or anything without a receipt' },
    privacyNote: 'Text is read on this device',
  },
  camera: {
    title: 'Scan',
    photos: 'Photos',
    importFile: 'Import file',
    takePhoto: 'Take photo',
    retake: 'Retake',
    turnTorchOn: 'Turn the light on',
    turnTorchOff: 'Turn the light off',
    hint: 'Fit the whole receipt in the picture',
    pagesTaken: {
      one: '%{count} page taken. Add more or tap Done.',
      other: '%{count} pages taken. Add more or tap Done.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Close other apps that use the camera, then try again.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'To scan, allow the camera in settings. You can still import photos and files.',
    },
  },
  pages: {
    title: { one: 'You scanned %{count} page', other: 'You scanned %{count} pages' },
    question: 'Is this one receipt, or several?',
    pageLabel: 'Page %{pageNumber}',
    join: { title: 'One receipt', subtitle: 'The pages become one PDF' },
    separate: {
      title: { one: '%{count} separate receipt', other: '%{count} separate receipts' },
      subtitle: 'Each page is its own receipt',
    },
    joining: 'Joining the pages',
    joinFailures: {
      tooLarge: 'Together these pages are larger than 25\u00a0MB. Add them as separate receipts.',
      diskFull: 'There isn’t enough storage to join the pages. Free up some space and try again.',
      failed: 'Couldn’t join the pages. Try again, or add them as separate receipts.',
    },
  },
  discardScan: {
    title: 'Discard this scan?',
    message: 'What you scanned hasn’t been saved yet.',
    keep: 'Keep scan',
  },
  picking: 'Loading files',
  importing: {
    title: 'Adding receipts',
    progress: '%{processedFileCount} of %{fileCount}',
  },
  added: { one: '%{count} receipt added', other: '%{count} receipts added' },
  review: 'Review',
  recognition: {
    title: 'Reading your receipt',
    message: 'This happens on your device.',
    inProgress: 'Looking for the date, total and merchant',
    pagesRead: 'Page %{readPageCount} of %{pageCount} read',
    skip: 'Enter details myself',
  },
  failures: {
    tooLarge: { title: 'This file is too large', message: 'Files can be up to 25\u00a0MB.' },
    empty: {
      title: 'This file is empty',
      message: 'It has no content. Download or save it again.',
    },
    unsupported: {
      title: 'This file type isn’t supported',
      message: 'Only PDF, JPEG, PNG, HEIC and XML files can be added.',
    },
    unreadable: {
      title: 'This file couldn’t be opened',
      message: 'It isn’t available. Download it to this device, then add it again.',
    },
    diskFull: { title: 'Your storage is full', message: 'Free up some space and try again.' },
    writeFailed: { title: 'This file couldn’t be saved', message: 'Saving failed. Try again.' },
  },
  failureSheet: {
    title: { one: '%{count} file wasn’t added', other: '%{count} files weren’t added' },
    notAdded: 'Not added',
    unnamedFile: 'A shared file',
    fileSize: '%{megabytes} MB',
    chooseAnotherFile: 'Choose another file',
  },
  errors: {
    cameraFailed: 'Couldn’t open the camera. Please try again.',
    photoFailed: 'Couldn’t take the photo. Please try again.',
    pickerFailed: 'Couldn’t open what you chose. Please try again.',
    settingsFailed: 'Couldn’t open settings. Open them from your home screen.',
    incomingFailed: 'Couldn’t receive the shared files. Open Bonfolio again to retry.',
    recognitionNotSaved: 'Couldn’t save what was read from a receipt. Check your free storage.',
  },
};
