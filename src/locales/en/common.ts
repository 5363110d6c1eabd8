export const common = {
    back: 'Back',
    cancel: 'Cancel',
    choose: 'Choose',
    clearSearch: 'Clear search',
    close: 'Close',
    done: 'Done',
    edit: 'Edit',
    loading: 'Loading',
    retry: 'Retry',
    save: 'Save',
    showMore: 'Show more',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    today: 'today',
    noConnection: 'No connection',
    couldNotLoad: 'We could not load this',
    couldNotUpdate: 'Not updated',
    nothingSaved: 'Nothing saved on this phone',
    nothingSavedHint: 'You have no connection. This will load by itself when the signal returns.',
    asOf: (day: string, time: string): string => `as of ${day}, ${time}`,
    stepOf: (step: number, steps: number): string => `Step ${step} of ${steps}`,
    version: (version: string): string => `Version ${version}`,
    discardQuestion: {
        title: 'Leave without sending?',
        message: 'What you filled in will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
    },
};

export const tabs = {Home: 'Home', Financial: 'Financial', Operational: 'Operational', MyArea: 'My Area'};

export const sections = {
    inputs: 'Inputs and seeds',
    harvest: 'Harvest',
    knowledge: 'Knowledge',
    account: 'Account',
    cooperative: 'Cooperative',
};
