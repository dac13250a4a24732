import type { ErrorCode } from '../../domain/errors';

export const en: Record<ErrorCode | 'unexpected', string> = {
  amountInvalid: 'Enter a whole amount in digits, such as 300.',
  amountTooLarge: 'Enter {{maxAmount}} or less.',
  cameraDenied:
    'To photograph a pull, allow the camera in Settings. You can still add pulls from Photos.',
  cameraUnavailable: 'This device has no camera available. You can add pulls from Photos.',
  cutoutFailed: "Couldn't cut out this photo. Try again, or trace the toys instead.",
  databaseDamaged:
    "Your collection's database is damaged. It and your photos have been left untouched. Don't uninstall the app: your phone's own backup may restore it.",
  databaseInUse: 'Your collection is open in another tab. Close that tab, then reload this one.',
  databaseNewer:
    'Your collection was saved by a newer version of this app. It has been left untouched. Update the app to open it.',
  itemNameTaken: 'This series already has an item named “{{name}}”.',
  nothingToSave: 'Include at least one toy to save.',
  photoTooLarge: 'This photo is too large. The limit is 100 MB and 65 megapixels.',
  photoUnreadable: "This photo can't be read. Choose another one.",
  photoWriteFailed: "Couldn't save the photo. Free some space and try again.",
  pickerFailed: "Couldn't get the photo. Try again.",
  rarityLabelTaken: 'Another rarity already has this label.',
  recordNotFound: 'This record no longer exists.',
  seriesNameTaken: 'Another series already has this name.',
  shareFailed: "Couldn't share. Check your free space and try again.",
  shelfFull: 'A shelf holds up to {{maxPlacements}} items.',
  textRequired: "This can't be left empty.",
  textTooLong: 'Use {{maxLength}} characters or fewer.',
  totalKindsInvalid: 'Enter a whole number from 1 to {{maxKinds}}.',
  unexpected: "That didn't work. Check your free space and try again.",
};

export const ja: typeof en = {
  amountInvalid: '金額は「300」のように整数で入力してください。',
  amountTooLarge: '{{maxAmount}}以下で入力してください。',
  cameraDenied:
    '撮影するには、設定でカメラへのアクセスを許可してください。「写真」からの登録はそのまま使えます。',
  cameraUnavailable: 'この端末ではカメラを使えません。「写真」から登録できます。',
  cutoutFailed: '切り抜きできませんでした。もう一度試すか、なぞって切り抜いてください。',
  databaseDamaged:
    'コレクションのデータが破損しています。データと写真には手を加えていません。端末のバックアップから復元できる場合があるので、アプリは削除しないでください。',
  databaseInUse:
    'コレクションが別のタブで開かれています。そのタブを閉じてから再読み込みしてください。',
  databaseNewer:
    '新しいバージョンのアプリで保存されたデータです。データには手を加えていません。アプリを更新してください。',
  itemNameTaken: 'このシリーズにはすでに「{{name}}」があります。',
  nothingToSave: '登録するものを1つ以上選んでください。',
  photoTooLarge: '写真が大きすぎます。100MB・6500万画素までです。',
  photoUnreadable: 'この写真は読み込めません。別の写真を選んでください。',
  photoWriteFailed: '写真を保存できませんでした。空き容量を増やして、もう一度お試しください。',
  pickerFailed: '写真を取得できませんでした。もう一度お試しください。',
  rarityLabelTaken: '同じ名前のレア度があります。',
  recordNotFound: 'この記録はすでに削除されています。',
  seriesNameTaken: '同じ名前のシリーズがあります。',
  shareFailed: 'シェアできませんでした。空き容量を確認して、もう一度お試しください。',
  shelfFull: '1つの棚に飾れるのは{{maxPlacements}}個までです。',
  textRequired: '入力してください。',
  textTooLong: '{{maxLength}}文字以内で入力してください。',
  totalKindsInvalid: '1〜{{maxKinds}}の整数で入力してください。',
  unexpected: 'うまくいきませんでした。空き容量を確認して、もう一度お試しください。',
};
