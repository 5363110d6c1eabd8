import {z} from 'zod';

/** The panel and the browser tests write this entry of localStorage, and the stand-ins read it. */
export const PHONE_SETTINGS_KEY = 'phoneSettings';

const phoneSettingsSchema = z.object({
    offline: z.boolean().default(false),
    dark: z.boolean().default(false),
    portuguese: z.boolean().default(false),
    locationDenied: z.boolean().default(false),
    notificationsDenied: z.boolean().default(false),
});
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

export function phoneSettings(): PhoneSettings {
    return phoneSettingsSchema.parse(JSON.parse(localStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}'));
}

export function savePhoneSettings(settings: PhoneSettings): void {
    localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings));
}
