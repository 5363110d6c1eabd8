const FILES_FOR_OWNER_ONLY = 0o077;

/** Runs a program for an operator, who gets a failure as a sentence and not as a stack trace. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
    process.umask(FILES_FOR_OWNER_ONLY);
    try {
        await command();
    } catch (error) {
        console.error(explain(error));
        process.exitCode = 1;
    }
}

function explain(error: unknown): string {
    if (!(error instanceof Error)) {
        return String(error);
    }
    return error.cause ? `${error.message}: ${explain(error.cause)}` : error.message;
}
