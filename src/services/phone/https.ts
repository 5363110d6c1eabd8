export function isHttps(url: string): boolean {
    return /^https:\/\/[^\s/]/i.test(url);
}
