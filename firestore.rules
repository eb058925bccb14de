rules_version = '2';

// Every request is denied unless a rule below allows it. No rule allows `delete`: a client deletes
// a record by replacing it with a tombstone. Keys, types and bounds mirror domain/schemas/.
// Reading a missing key or comparing values of different types is an error, which also denies.
service cloud.firestore {
  match /databases/{database}/documents {

    // Field types

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 120);
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isAmountOrZero(value) {
      return isIntegerBetween(value, 0, 10000000000);
    }

    function isAmount(value) {
      return isAmountOrZero(value) && value > 0;
    }

    function isYear(value) {
      return value is int && value >= 1970 && value <= 2099;
    }

    function isUuid(value) {
      return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    // The second pattern excludes days past the month's end, the third 29 February of a common year.
    function isDay(value) {
      return value.matches('(19[7-9]|20[0-9])[0-9]-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && !value.matches('.*-(02-30|(02|04|06|09|11)-31)')
        && !value.matches('..([02468][^048]|[13579][^26])-02-29');
    }

    function isInstant(value) {
      return value.matches('[0-9]{4}(-[0-9]{2}){2}T[0-9]{2}(:[0-9]{2}){1,2}([.][0-9]+)?Z');
    }

    function isElevenDigits(value) {
      return value.matches('[0-9]{11}');
    }

    function hasOptionalText(data, key, maxLength) {
      return !(key in data) || isText(data[key], maxLength);
    }

    function hasOptionalCreatedAt(data) {
      return !('createdAt' in data) || isInstant(data.createdAt);
    }

    function hasEndAfterStart(data) {
      return isDay(data.endDate) && data.endDate > data.startDate;
    }

    function hasValidImportFields(data) {
      return (!('importId' in data) || isUuid(data.importId))
        && (!('importKey' in data) || (data.importKey is string && data.importKey.size() <= 64));
    }

    // Ownership and revisions

    function getDocumentPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isOwner(document) {
      return request.auth != null && document.data.authUserId == request.auth.uid;
    }

    // A commit may access 20 documents. All its writes share this one, which is cached.
    function ownsHouse(houseId) {
      return request.auth != null
        && houseId in get(getDocumentPath('accounts', request.auth.uid)).data.houseIds;
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    // Any key outside `clientKeys` is server-only: a client cannot add, change or remove it.
    function changesOnly(clientKeys) {
      return getChangedKeys()
        .hasOnly(clientKeys.concat(['authUserId', 'revision', 'operationIds', 'updatedAt']));
    }

    // Rules have no loops. A list equals its joined and split form only if it holds strings alone.
    function areOperationIds(value) {
      return value is list
        && value.size() <= 8
        && (value.size() == 0 || (value.join(' ').split(' ') == value && isText(value.join(''), 512)));
    }

    function hasValidMetadata(data, expectedRevision) {
      return isOwner(request.resource)
        && data.revision is int
        && data.revision == expectedRevision
        && data.updatedAt == request.time
        && areOperationIds(data.operationIds);
    }

    function isNextRevision() {
      return isOwner(resource)
        && !('deleted' in resource.data)
        && hasValidMetadata(request.resource.data, resource.data.revision + 1);
    }

    function canCreateRecord(id) {
      return isUuid(id)
        && hasValidMetadata(request.resource.data, 1)
        && ownsHouse(request.resource.data.houseId);
    }

    function canUpdateRecord() {
      return isNextRevision()
        && request.resource.data.houseId == resource.data.houseId
        && ownsHouse(resource.data.houseId);
    }

    function isTombstone(data) {
      return data.get('deleted', false) == true
        && data.keys()
          .hasOnly(['authUserId', 'houseId', 'deleted', 'revision', 'operationIds', 'updatedAt']);
    }

    // Documents that only the server writes

    match /accounts/{id} {
      allow read: if isOwner(resource);
    }

    match /signatures/{id} {
      allow read: if isOwner(resource);
    }

    match /submissions/{id} {
      allow read: if isOwner(resource);
    }

    // Documents that the server creates and the owner edits

    match /profiles/{id} {
      function isValidProfile(data) {
        return changesOnly(['name', 'taxId', 'taxRate'])
          && isName(data.name)
          && (!('taxId' in data) || isElevenDigits(data.taxId))
          && data.taxRate is number
          && data.taxRate >= 0
          && data.taxRate <= 1;
      }

      allow read: if isOwner(resource);
      allow update: if isNextRevision() && isValidProfile(request.resource.data);
    }

    match /houses/{id} {
      // Runs up to 10 times within the limit of 1,000 expressions, so it uses the cheapest forms.
      function isTaxSetting(setting) {
        return setting.size() == 3
          && isYear(setting.fromYear)
          && setting.use.matches('rental|own_home_half|own_home_most|own_holiday_home')
          && setting.sharePercent >= 0
          && setting.sharePercent <= 100;
      }

      // Unrolled, since rules have no loops.
      function areTaxSettings(settings) {
        let count = settings.size();
        return settings is list
          && count <= 10
          && (count < 1 || isTaxSetting(settings[0]))
          && (count < 2 || isTaxSetting(settings[1]))
          && (count < 3 || isTaxSetting(settings[2]))
          && (count < 4 || isTaxSetting(settings[3]))
          && (count < 5 || isTaxSetting(settings[4]))
          && (count < 6 || isTaxSetting(settings[5]))
          && (count < 7 || isTaxSetting(settings[6]))
          && (count < 8 || isTaxSetting(settings[7]))
          && (count < 9 || isTaxSetting(settings[8]))
          && (count < 10 || isTaxSetting(settings[9]));
      }

      function isValidHouse(data) {
        return changesOnly(['name', 'address', 'unitType', 'note', 'taxSettings', 'decliningFromYear'])
          && isText(data.name, 60)
          && (data.address == '' || isText(data.address, 200))
          && data.unitType in ['apartment', 'house', 'room', 'cabin']
          && hasOptionalText(data, 'note', 1000)
          && areTaxSettings(data.get('taxSettings', []))
          && (!('decliningFromYear' in data) || isYear(data.decliningFromYear));
      }

      allow read: if isOwner(resource);
      allow update: if isNextRevision() && ownsHouse(id) && isValidHouse(request.resource.data);
    }

    // Records of a house

    function isRemovableContract(contract) {
      return contract.status in ['draft', 'cancelled', 'rejected'];
    }

    match /contracts/{id} {
      function areIncludedItems(items) {
        return items is list
          && items.size() <= 8
          && items.hasOnly([
            'electricity', 'heating', 'internet', 'tv', 'furniture', 'appliances', 'parking', 'storage'
          ]);
      }

      function areTerms(terms) {
        return terms.keys().hasOnly([
            'language', 'canEndEarly', 'noticeMonths', 'shortTermReason', 'landlordLivesInHouse',
            'homeDescription', 'rentAccount', 'included', 'hasIndexRises', 'upkeep', 'ownTerms',
            'landlordAddress', 'landlordPhone'
          ])
          && terms.get('language', 'nb') in ['nb', 'en']
          && terms.get('upkeep', 'statutory') in ['statutory', 'landlord']
          && terms.get('canEndEarly', true) is bool
          && terms.get('landlordLivesInHouse', false) is bool
          && terms.get('hasIndexRises', true) is bool
          && isIntegerBetween(terms.get('noticeMonths', 3), 1, 12)
          && areIncludedItems(terms.get('included', []))
          && (!('rentAccount' in terms) || isElevenDigits(terms.rentAccount))
          && hasOptionalText(terms, 'shortTermReason', 1000)
          && hasOptionalText(terms, 'homeDescription', 1000)
          && hasOptionalText(terms, 'ownTerms', 5000)
          && hasOptionalText(terms, 'landlordAddress', 200)
          && hasOptionalText(terms, 'landlordPhone', 30);
      }

      function hasValidDeposit(data) {
        return isAmountOrZero(data.deposit)
          && data.depositType in ['account', 'cash']
          && ('depositAccount' in data
            ? data.depositType == 'account' && isElevenDigits(data.depositAccount)
            : data.depositType == 'cash' || data.deposit == 0);
      }

      function isValidDraft(data) {
        return changesOnly([
            'houseId', 'tenantName', 'tenantEmail', 'startDate', 'endDate', 'monthlyRent', 'deposit',
            'depositType', 'depositAccount', 'dueDay', 'terms', 'status', 'createdAt'
          ])
          && data.status == 'draft'
          && isName(data.tenantName)
          && isText(data.tenantEmail, 254)
          && data.tenantEmail.matches("[a-z0-9_'+.-]+@[a-z0-9.-]+[.][a-z]{2,}")
          && isDay(data.startDate)
          && (data.endDate == null || hasEndAfterStart(data))
          && isAmount(data.monthlyRent)
          && hasValidDeposit(data)
          && isIntegerBetween(data.get('dueDay', 1), 1, 28)
          && (!('terms' in data) || areTerms(data.terms))
          && hasOptionalCreatedAt(data);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidDraft(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data)
          ? isRemovableContract(resource.data)
          : resource.data.status == 'draft' && isValidDraft(request.resource.data));
    }

    match /shortTermRentals/{id} {
      function hasOnePrice(data) {
        return 'monthlyRent' in data
          ? isAmount(data.monthlyRent) && !('totalPrice' in data)
          : isAmount(data.totalPrice);
      }

      function isValidStay(data) {
        return changesOnly([
            'houseId', 'guestName', 'startDate', 'endDate', 'monthlyRent', 'totalPrice', 'deposit',
            'importId', 'importKey'
          ])
          && isName(data.guestName)
          && isDay(data.startDate)
          && hasEndAfterStart(data)
          && hasOnePrice(data)
          && isAmountOrZero(data.deposit)
          && hasValidImportFields(data);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidStay(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidStay(request.resource.data));
    }

    function hasValidExpenseTemplate(data) {
      return data.category in [
          'maintenance', 'electricity', 'insurance', 'municipal_fees', 'cleaning', 'common_costs',
          'property_tax', 'improvement', 'loan', 'other'
        ]
        && isName(data.supplier)
        && isAmount(data.amount);
    }

    match /expenses/{id} {
      function isValidExpense(data) {
        return changesOnly([
            'houseId', 'category', 'supplier', 'amount', 'date', 'recurringRuleId', 'importId',
            'importKey'
          ])
          && hasValidExpenseTemplate(data)
          && isDay(data.date)
          && (!('recurringRuleId' in data) || isUuid(data.recurringRuleId))
          && hasValidImportFields(data);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidExpense(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidExpense(request.resource.data));
    }

    match /recurringRules/{id} {
      function isValidRecurringRule(data) {
        return changesOnly(['houseId', 'template', 'frequency', 'startDate', 'endDate'])
          && data.template.keys().hasOnly(['category', 'supplier', 'amount'])
          && hasValidExpenseTemplate(data.template)
          && data.frequency in ['weekly', 'monthly', 'quarterly', 'yearly']
          && isDay(data.startDate)
          && (!('endDate' in data) || hasEndAfterStart(data));
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidRecurringRule(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidRecurringRule(request.resource.data));
    }

    match /depreciationItems/{id} {
      function isValidDepreciationItem(data) {
        return changesOnly(['houseId', 'name', 'cost', 'purchaseDate', 'lifetimeYears'])
          && isName(data.name)
          && isAmount(data.cost)
          && isDay(data.purchaseDate)
          && isIntegerBetween(data.lifetimeYears, 1, 30);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidDepreciationItem(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidDepreciationItem(request.resource.data));
    }

    // The contract is not read: one imported commit can refer to more than 20 contracts.
    function hasValidContractId(data) {
      return resource == null ? isUuid(data.contractId) : data.contractId == resource.data.contractId;
    }

    match /tenancyChanges/{id} {
      function isPriceIndex(value) {
        return value is number && value >= 1 && value <= 1000;
      }

      function isIndexRise(value) {
        return value.size() == 3
          && isPriceIndex(value.oldIndex)
          && isPriceIndex(value.newIndex)
          && isDay(value.noticeDate);
      }

      function hasOnlyChangeKeys(data, kindKeys) {
        return data.keys().hasOnly(kindKeys.concat([
          'houseId', 'contractId', 'kind', 'date', 'createdAt',
          'authUserId', 'revision', 'operationIds', 'updatedAt'
        ]));
      }

      function isRentChange(data) {
        return data.kind == 'rent'
          && hasOnlyChangeKeys(data, ['monthlyRent', 'indexRise'])
          && isDay(data.date)
          && isAmount(data.monthlyRent)
          && (!('indexRise' in data) || isIndexRise(data.indexRise));
      }

      function isEndChange(data) {
        return data.kind == 'end'
          && hasOnlyChangeKeys(data, [])
          && (data.date == null || isDay(data.date));
      }

      function isSettlement(data) {
        return data.kind == 'settlement'
          && hasOnlyChangeKeys(data, ['arrears', 'damage', 'damageNote'])
          && isDay(data.date)
          && isAmountOrZero(data.arrears)
          && isAmountOrZero(data.damage)
          && hasOptionalText(data, 'damageNote', 1000);
      }

      function isValidTenancyChange(data) {
        return hasValidContractId(data)
          && hasOptionalCreatedAt(data)
          && (isRentChange(data) || isEndChange(data) || isSettlement(data));
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidTenancyChange(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidTenancyChange(request.resource.data));
    }

    match /payments/{id} {
      function isValidPayment(data) {
        return changesOnly([
            'houseId', 'contractId', 'date', 'kind', 'amount', 'recoveredWriteOffs', 'importId',
            'importKey'
          ])
          && data.get('recoveredWriteOffs', []) is list
          && data.get('recoveredWriteOffs', []).size() <= 120
          && hasValidContractId(data)
          && isDay(data.date)
          && data.kind in ['payment', 'from_deposit', 'write_off']
          && isAmount(data.amount)
          && hasValidImportFields(data);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidPayment(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidPayment(request.resource.data));
    }

    match /otherIncomes/{id} {
      function isValidOtherIncome(data) {
        return changesOnly(['houseId', 'text', 'date', 'amount', 'importId', 'importKey'])
          && isName(data.text)
          && isDay(data.date)
          && isAmount(data.amount)
          && hasValidImportFields(data);
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id) && isValidOtherIncome(request.resource.data);
      allow update: if canUpdateRecord()
        && (isTombstone(request.resource.data) || isValidOtherIncome(request.resource.data));
    }

    // Attachments and their files

    match /attachments/{id} {
      function isValidAttachment(data) {
        return changesOnly([
            'houseId', 'ownerType', 'ownerId', 'kind', 'name', 'fileKey', 'mime', 'sizeBytes',
            'createdAt'
          ])
          && data.ownerType in ['contract', 'expense', 'depreciation']
          && isUuid(data.ownerId)
          && data.kind in ['receipt', 'photo', 'scan']
          && isName(data.name)
          && data.fileKey == data.houseId + '_' + id
          && data.mime in ['image/jpeg', 'image/png', 'application/pdf']
          && isIntegerBetween(data.sizeBytes, 1, 10 * 1024 * 1024)
          && isInstant(data.createdAt);
      }

      function hasReadyFile(attachment) {
        let file = get(getDocumentPath('files', attachment.fileKey));
        return isOwner(file)
          && file.data.isReady == true
          && file.data.mime == attachment.mime
          && file.data.sizeBytes == attachment.sizeBytes;
      }

      // Returns the record that `attachment` belongs to, as it will be after this commit.
      function getParentRecord(attachment) {
        let collectionByOwnerType = {
          'contract': 'contracts',
          'expense': 'expenses',
          'depreciation': 'depreciationItems'
        };
        let collection = collectionByOwnerType[attachment.ownerType];
        return getAfter(getDocumentPath(collection, attachment.ownerId)).data;
      }

      function hasEditableParent(attachment) {
        let parent = getParentRecord(attachment);
        return parent.houseId == attachment.houseId
          && !('deleted' in parent)
          && (attachment.ownerType != 'contract' || parent.status == 'draft');
      }

      function isRemovableAttachment(attachment) {
        return attachment.ownerType != 'contract'
          || 'deleted' in getParentRecord(attachment)
          || isRemovableContract(getParentRecord(attachment));
      }

      allow read: if isOwner(resource);
      allow create: if canCreateRecord(id)
        && isValidAttachment(request.resource.data)
        && hasReadyFile(request.resource.data)
        && hasEditableParent(request.resource.data);
      allow update: if canUpdateRecord()
        && isTombstone(request.resource.data)
        && isRemovableAttachment(resource.data);
    }

    // The id of a file or chunk starts with its house id, so only the owner learns that it is missing.
    function isMissingFromOwnHouse(id) {
      return resource == null && ownsHouse(id.split('_')[0]);
    }

    function getChunkId(fileKey, index) {
      return fileKey + '_' + string(index);
    }

    function hasChunk(fileKey, index) {
      return exists(getDocumentPath('fileChunks', getChunkId(fileKey, index)));
    }

    function isOwnPendingFile(file) {
      return isOwner(file) && file.data.isReady == false && ownsHouse(file.data.houseId);
    }

    match /files/{id} {
      allow get: if isMissingFromOwnHouse(id) || isOwner(resource);
      // Chunks are written in order, so the file is complete once its last chunk exists.
      allow update: if isOwnPendingFile(resource)
        && getChangedKeys().hasOnly(['isReady', 'updatedAt'])
        && request.resource.data.isReady == true
        && request.resource.data.updatedAt == request.time
        && hasChunk(id, resource.data.chunkCount - 1);
    }

    match /fileChunks/{id} {
      function getBase64Length(fileSizeBytes, index) {
        let chunkBytes = 720000;
        let remainingBytes = fileSizeBytes - index * chunkBytes;
        return 4 * math.ceil((remainingBytes < chunkBytes ? remainingBytes : chunkBytes) / 3.0);
      }

      function isValidChunk(chunk) {
        let file = get(getDocumentPath('files', chunk.fileKey));
        return chunk.keys().hasOnly(['authUserId', 'houseId', 'fileKey', 'index', 'data'])
          && id == getChunkId(chunk.fileKey, chunk.index)
          && isOwnPendingFile(file)
          && chunk.houseId == file.data.houseId
          && isIntegerBetween(chunk.index, 0, file.data.chunkCount - 1)
          && chunk.data.toUtf8().size() == getBase64Length(file.data.sizeBytes, chunk.index)
          && (chunk.index == 0 || hasChunk(chunk.fileKey, chunk.index - 1));
      }

      allow get: if isMissingFromOwnHouse(id) || isOwner(resource);
      // An interrupted upload restarts at index 0 and overwrites its chunks.
      allow create, update: if isOwner(request.resource) && isValidChunk(request.resource.data);
    }
  }
}
