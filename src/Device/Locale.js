export function createLocale(localize) {
    return {
        preferred: (languages) => localize.findBestLanguageTag(languages)?.languageTag,
        country: () => localize.getCountry(),
        uses24Hours: () => localize.uses24HourClock()
    };
}
