rules_version = '2';

// The record checks mirror the schemas in src/core/records, and test/emulator/rules/schemas.test.ts
// fails if the two differ. Firestore evaluates at most 1,000 expressions per document, which is too
// few to check list elements as well; the app validates those when it downloads a record.
service cloud.firestore {
  match /databases/{database}/documents {
    // No rule matches `sessions` or `recoveryCodes`, so only the server can read or write them.

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    // Every upload also writes this document, which makes uploads commit in timestamp order.
    match /users/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isEntitledOwner(uid)
        && request.resource.data == { 'lastUploadAt': request.time }
        && (resource == null || request.time > resource.data.lastUploadAt);
    }

    match /users/{uid}/{collection}/{id} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isEntitledOwner(uid)
        && isValidDocument(collection, id, request.resource.data)
        && (resource == null || request.resource.data.updatedAt >= resource.data.updatedAt);
    }

    // Access

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && hasActiveSession(uid);
    }

    function hasActiveSession(uid) {
      let sessionList = /databases/$(database)/documents/sessions/$(uid);
      return !exists(sessionList)
        || request.auth.token.get('sessionId', 'initial') in get(sessionList).data.activeIds;
    }

    function isEntitledOwner(uid) {
      return isOwner(uid) && exists(/databases/$(database)/documents/entitlements/$(uid));
    }

    // Records. Reading a missing field is an error, so each field that is checked is required.

    function isValidDocument(collection, id, data) {
      return data.id == id
        && data.formatVersion == 1
        && data.serverUpdatedAt == request.time
        && data.updatedAt is int
        && (data.deletedAt == null || data.deletedAt is int)
        && (collection == 'taxSettings' || isRecordId(id))
        && ((collection == 'receipts' && isReceipt(data))
          || (collection == 'folders' && isFolder(data))
          || (collection == 'trips' && isTrip(data))
          || (collection == 'recurringEntries' && isRecurringEntry(data))
          || (collection == 'taxSettings' && isTaxSetting(data)));
    }

    function hasOnlyFields(data, recordFields) {
      return data.keys().hasOnly(
        recordFields.concat(['id', 'formatVersion', 'serverUpdatedAt', 'updatedAt', 'deletedAt']));
    }

    function isReceipt(data) {
      return hasOnlyFields(data, [
          'createdAt', 'isPurged', 'source', 'recurringEntryId', 'fileHash', 'fileType',
          'recognitionStatus', 'ocrConfidence', 'needsReview', 'isDuplicateConfirmed', 'date',
          'paymentDate', 'merchant', 'documentNumber', 'note', 'direction', 'isDirectionConfirmed',
          'currency', 'grossAmount', 'vatLines', 'isVatDeductible', 'withholdingAmount',
          'businessSharePercent', 'baseCurrency', 'fxRateToBase', 'fxRateSource', 'baseAmount',
          'status', 'area', 'suggestedArea', 'folderId', 'category', 'ocrText', 'extractedFields'
        ])
        && hasTemplateFields(data)
        && data.createdAt is int
        && data.isPurged is bool
        && data.source in ['camera', 'import', 'share', 'shortcut', 'manual', 'recurring']
        && (data.recurringEntryId == null || isRecordId(data.recurringEntryId))
        && (data.fileHash == null || data.fileHash.matches('[0-9a-f]{64}'))
        && data.fileType in [null, 'pdf', 'jpeg', 'png', 'heic', 'xml']
        && data.recognitionStatus in ['pending', 'completed', 'failed', 'skipped']
        && (data.ocrConfidence == null || data.ocrConfidence is number)
        && data.needsReview is bool
        && data.isDuplicateConfirmed is bool
        && (data.date == null || isCalendarDate(data.date))
        && (data.paymentDate == null || isCalendarDate(data.paymentDate))
        && isOptionalText(data.documentNumber, 100)
        && data.isDirectionConfirmed is bool
        && (data.baseCurrency == null || isCurrencyCode(data.baseCurrency))
        && (data.fxRateToBase == null || isDecimal(data.fxRateToBase))
        && data.fxRateSource in [null, 'service', 'provisional', 'manual']
        && (data.baseAmount == null || data.baseAmount is int)
        && data.status in ['inbox', 'filed']
        && isArea(data.suggestedArea)
        && isText(data.ocrText, 20000)
        && areExtractedFields(data.extractedFields);
    }

    function areExtractedFields(fields) {
      return fields.size() == 7
        && isExtractedField(fields.date)
        && isExtractedField(fields.merchant)
        && isExtractedField(fields.grossAmount)
        && isExtractedField(fields.currency)
        && isExtractedField(fields.vatLines)
        && isExtractedField(fields.documentNumber)
        && isExtractedField(fields.withholdingAmount);
    }

    function isExtractedField(field) {
      return field == null || field.keys().hasOnly(['origin', 'confidence', 'location']);
    }

    // The fields that a receipt shares with the template of a recurring entry.
    function hasTemplateFields(data) {
      return isOptionalText(data.merchant, 200)
        && isOptionalText(data.note, 2000)
        && data.direction in ['expense', 'income']
        && isCurrencyCode(data.currency)
        && (data.grossAmount == null || data.grossAmount is int)
        && isList(data.vatLines, 10)
        && data.isVatDeductible is bool
        && (data.withholdingAmount == null || data.withholdingAmount is int)
        && data.businessSharePercent is int
        && isArea(data.area)
        && (data.folderId == null || isRecordId(data.folderId))
        && isOptionalText(data.category, 100);
    }

    function isFolder(data) {
      return hasOnlyFields(data, [
          'createdAt', 'name', 'area', 'taxPreset', 'defaultDirection', 'sortIndex'
        ])
        && data.createdAt is int
        && isText(data.name, 60)
        && isArea(data.area)
        && isOptionalText(data.taxPreset, 100)
        && data.defaultDirection in [null, 'expense', 'income']
        && data.sortIndex is int;
    }

    function isTrip(data) {
      return hasOnlyFields(data, [
          'createdAt', 'date', 'from', 'to', 'purpose', 'distance', 'distanceUnit', 'isRoundTrip',
          'routeSource', 'vehicle', 'area', 'folderId', 'currency', 'ratePerUnit', 'allowance'
        ])
        && data.createdAt is int
        && isCalendarDate(data.date)
        && isText(data.from, 200)
        && isText(data.to, 200)
        && isText(data.purpose, 200)
        && isDecimal(data.distance)
        && data.distanceUnit in ['km', 'mi']
        && data.isRoundTrip is bool
        && data.routeSource in ['manual', 'map']
        && data.vehicle in ['car', 'motorcycle', 'bike']
        && isArea(data.area)
        && (data.folderId == null || isRecordId(data.folderId))
        && isCurrencyCode(data.currency)
        && isDecimal(data.ratePerUnit)
        && data.allowance is int;
    }

    function isRecurringEntry(data) {
      return hasOnlyFields(data, [
          'createdAt', 'template', 'editCount', 'interval', 'startDate', 'endDate'
        ])
        && data.createdAt is int
        && data.template.keys().hasOnly([
          'merchant', 'note', 'direction', 'currency', 'grossAmount', 'vatLines', 'isVatDeductible',
          'withholdingAmount', 'businessSharePercent', 'area', 'folderId', 'category'
        ])
        && hasTemplateFields(data.template)
        && data.editCount is int
        && data.interval in ['monthly', 'quarterly', 'yearly']
        && isCalendarDate(data.startDate)
        && (data.endDate == null || isCalendarDate(data.endDate));
    }

    function isTaxSetting(data) {
      return hasOnlyFields(data, ['value'])
        && ((data.id == 'jurisdiction' && isJurisdiction(data.value))
          || (data.id == 'baseCurrency' && isCurrencyCode(data.value))
          || (data.id in ['vatPeriods', 'mileageRates'] && isList(data.value, 1000)));
    }

    function isJurisdiction(value) {
      return value.keys().hasOnly(['taxCountry', 'ruRegime'])
        && value.taxCountry in ['DE', 'ES', 'US', 'RU']
        && value.ruRegime in [null, 'usn', 'npd', 'private'];
    }

    // Values. Calling `matches` on anything but a string is an error, which denies the request.

    // The schemas count code points. `size` counts UTF-16 code units, of which an emoji has two.
    function isText(value, maxLength) {
      return value is string && value.size() <= 2 * maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isRecordId(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isCurrencyCode(value) {
      return value.matches('[A-Z]{3}');
    }

    function isDecimal(value) {
      return value.matches('[0-9]{1,12}([.][0-9]{1,20})?');
    }

    function isArea(value) {
      return value in ['business', 'private', 'rental'];
    }
  }
}
