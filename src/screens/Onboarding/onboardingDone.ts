import type {Services} from '../../services/services';

const STORAGE_KEY = 'onboardingDone';

export async function isOnboardingDone({storage, crashReports}: Services): Promise<boolean> {
    return (await storage.getItem(STORAGE_KEY).catch(crashReports.report)) === 'true';
}

export async function markOnboardingDone({storage, crashReports}: Services): Promise<void> {
    await storage.setItem(STORAGE_KEY, 'true').catch(crashReports.report);
}
