/**
 * The device capabilities that `App` receives from its entry point.
 * Times are epoch milliseconds, distances are meters, and every subscription returns the
 * function that ends it.
 *
 * @typedef {object} Platform
 * @property {Config} config
 * @property {Clock} clock
 * @property {SecureStorage} secureStorage
 * @property {Network} network
 * @property {Location} location
 * @property {BackgroundTask} backgroundTask
 * @property {LiveActivity} liveActivity
 * @property {Watch} watch
 * @property {Notifications} notifications
 * @property {Push} push
 * @property {Billing} billing
 * @property {Identity} identity
 * @property {Files} files
 * @property {{ pickImage: () => Promise<LocalFile | null> }} imagePicker Null when cancelled.
 * @property {{ pickFiles: () => Promise<LocalFile[]> }} documentPicker Empty when cancelled.
 * @property {Share} share
 * @property {{ captureView: (viewRef: object) => Promise<LocalFile> }} viewCapture
 * @property {{ trigger: (kind: 'selection' | 'impact' | 'success' | 'warning') => void }} haptics
 * @property {import('react').ComponentType<MapViewProps>} MapView
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker
 */

/**
 * @typedef {object} Config
 * @property {string} apiUrl
 * @property {string} [termsUrl]
 * @property {string} [privacyUrl]
 * @property {string} [contactUrl]
 */

/**
 * The time source of the recorder.
 *
 * @typedef {object} Clock
 * @property {() => number} getWallTimeMs Jumps when the device clock is set.
 * @property {() => number} getMonotonicTimeMs Never jumps; comparable within one process only.
 */

/**
 * @typedef {object} SecureStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribe
 *   Reports the current state first, then each change.
 */

/**
 * @typedef {{ lat: number, lng: number }} Coordinate
 * @typedef {Coordinate & { t: number, altM: number | null, accuracyM?: number | null }} Fix
 * @typedef {'undetermined' | 'granted' | 'denied'} PermissionStatus
 * @typedef {{ foreground: PermissionStatus, background: PermissionStatus }} LocationPermission
 *   `foreground` is `denied` when only approximate location is allowed.
 *
 * @typedef {object} Location
 * @property {() => Promise<LocationPermission>} getPermission
 * @property {() => Promise<LocationPermission>} requestForegroundPermission
 * @property {() => Promise<LocationPermission>} requestBackgroundPermission
 * @property {() => Promise<void>} openSettings
 * @property {() => Promise<Fix>} getCurrentFix
 * @property {(listener: (fix: Fix) => void) => () => void} watchFixes
 *   About one fix a second. All listeners share one native watcher.
 */

/**
 * Keeps the process alive while recording, behind the one ongoing notification.
 *
 * @typedef {{ title: string, body: string }} OngoingContent
 * @typedef {object} BackgroundTask
 * @property {(content: OngoingContent) => Promise<void>} start
 * @property {(content: OngoingContent) => Promise<void>} update
 * @property {() => Promise<void>} stop
 */

/**
 * @typedef {object} LiveActivityContent Strings are translated and formatted by the app.
 * @property {'run' | 'walk' | 'ride'} mode
 * @property {string} statusText
 * @property {boolean} isPaused While false, the widget counts up from `movingTimeS` by itself.
 * @property {number} movingTimeS
 * @property {string} timeLabel
 * @property {string} distanceLabel
 * @property {string} distanceText
 * @property {string} paceLabel
 * @property {string} paceText
 *
 * @typedef {object} LiveActivity
 * @property {(content: LiveActivityContent) => Promise<void>} start
 * @property {(content: LiveActivityContent) => Promise<void>} update
 * @property {() => Promise<void>} end Also ends activities left by an earlier process.
 */

/**
 * @typedef {object} WatchSession
 * @property {string} id UUID chosen by the watch.
 * @property {string} timeZone
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {'run' | 'walk' | 'ride'} mode The mode at the start.
 * @property {Fix[]} fixes Unfiltered.
 * @property {{ t: number, type: 'pause' | 'resume' | 'mode', mode?: string }[]} commands
 *
 * @typedef {object} Watch
 * @property {(listener: (session: WatchSession) => void) => () => void} subscribe
 *   Delivers every unconfirmed session, at least once.
 * @property {(sessionId: string) => Promise<void>} confirmSession Lets the watch delete its copy.
 * @property {(settings: { units: 'km' | 'mi' }) => Promise<void>} sendSettings
 */

/**
 * @typedef {{ id: string, title: string, body: string, url: string }} NotificationContent
 *   `url` is the deep link that a tap opens.
 *
 * @typedef {object} Notifications
 * @property {() => Promise<boolean>} requestPermission
 * @property {(content: NotificationContent) => Promise<void>} display
 * @property {(content: NotificationContent, atMs: number) => Promise<void>} schedule
 *   Replaces a scheduled notification with the same `id`. `atMs` must be in the future.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(listener: (url: string) => void) => () => void} onOpen
 *   Also reports the notification that launched the app.
 */

/**
 * @typedef {object} Push
 * @property {() => Promise<string | null>} getToken Null when the build has no push transport.
 * @property {(listener: (content: NotificationContent) => void) => () => void} onMessage
 */

/**
 * @typedef {object} Product
 * @property {string} id
 * @property {'month' | 'year'} period
 * @property {number} price
 * @property {string} formattedPrice
 *
 * @typedef {{ premium: boolean, receipt?: string }} Entitlement
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts Empty when purchases are unavailable.
 * @property {(productId: string) => Promise<Entitlement>} purchase
 *   Resolves `{ premium: false }` when cancelled, and rejects on failure.
 * @property {() => Promise<Entitlement>} restore
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} onEntitlementChange
 */

/**
 * @typedef {object} Identity
 * @property {'apple' | 'google' | null} provider Null when the build has no platform sign-in.
 * @property {() => Promise<{ identityToken: string, authorizationCode?: string,
 *   displayName?: string } | null>} signIn Null when cancelled.
 */

/**
 * @typedef {{ uri: string, name: string, mimeType: string, sizeBytes?: number }} LocalFile
 *
 * @typedef {object} Files
 * @property {(file: LocalFile) => Promise<LocalFile>} stageFile Copies it to durable storage.
 * @property {(file: LocalFile) => Promise<void>} removeFile
 * @property {(file: LocalFile) => Promise<number>} getSizeBytes
 * @property {(file: LocalFile, range: { offset: number, length: number }) => Promise<Uint8Array>} readBytes
 *   `range` lies within the file. The result may be shorter than `length`.
 * @property {(file: LocalFile) => Promise<object>} createFormPart A value for `FormData.append`.
 * @property {(file: { name: string, mimeType: string, url: string, headers: object }) => Promise<LocalFile>} downloadFile
 *   When the server refuses, the error has its HTTP `status`.
 * @property {() => Promise<void>} clearTemporaryFiles Deletes every written and downloaded file.
 */

/**
 * Both functions also resolve when the user dismisses the share sheet.
 *
 * @typedef {object} Share
 * @property {(message: string) => Promise<void>} shareText
 * @property {(file: LocalFile) => Promise<void>} shareFile
 */

/**
 * @typedef {{ minLat: number, minLng: number, maxLat: number, maxLng: number }} Bounds
 *
 * @typedef {object} MapLine Redrawn only when one of its fields changes identity.
 * @property {string} id
 * @property {Coordinate[]} coordinates
 * @property {string} color
 * @property {number} width
 * @property {boolean} [isDotted]
 *
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {Coordinate} coordinate
 * @property {import('react').ReactElement} content
 * @property {'center' | 'bottom'} [anchor]
 * @property {() => void} [onPress]
 * @property {string} [label] Accessible name; required with `onPress`.
 *
 * @typedef {object} MapCircle
 * @property {string} id
 * @property {Coordinate} center
 * @property {number} radiusM
 * @property {string} fillColor
 * @property {string} strokeColor
 *
 * @typedef {object} MapViewProps
 * @property {Bounds} bounds The camera fits these bounds whenever the object's identity changes.
 * @property {{ top: number, right: number, bottom: number, left: number }} padding
 * @property {MapLine[]} lines
 * @property {MapMarker[]} markers
 * @property {MapCircle[]} circles
 * @property {boolean} isInteractive
 * @property {boolean} [isThumbnail] A static map in a list, drawn in the cheapest way available.
 * @property {(coordinate: Coordinate) => void} [onPress]
 * @property {() => void} [onPan] The user moved the camera.
 * @property {object} [style]
 */

/**
 * The system picker: a wheel drawn in place, or a dialog that opens when the component mounts.
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {string} label
 * @property {(value: Date) => void} onChange
 * @property {() => void} onClose Called when the dialog closes.
 */

export {};
