/** Boats, cableways and the buses that compete with them, in the table format of `parseLineTable`. */
export const LEISURE_LINES = `
BAT 3600 | 60 | 12 | 09 | Luzern Bahnhofquai > Hertenstein (See) > Weggis > Vitznau > Beckenried (See) > Gersau (See) > Brunnen (See) > Bauen (See) > Flüelen (See)
BAT 3310 | 60 | 40 | 10 | Thun (See) > Hünibach (See) > Hilterfingen (See) > Gunten (See) > Faulensee (See) > Merligen (See) > Beatenbucht (See) > Neuhaus (Unterseen) (See) > Interlaken West (See)
BAT 3470 | 60 | 07 | 40 | Interlaken Ost (See) > Ringgenberg (See) > Iseltwald (See) > Brienz (See)
BAT 3730 | 30 | 20 | 05 | Zürich Bürkliplatz (See) > Küsnacht ZH (See) > Thalwil (See) > Meilen (See) > Wädenswil (See)
CC 82    | 30 | 15 | 00 | Vitznau > Rigi Kaltbad-First > Rigi Staffelhöhe > Rigi Staffel > Rigi Kulm
PB 2562  | 30 | 10 | 20 | Weggis (Luftseilbahn) > Rigi Kaltbad (Luftseilbahn)
FUN 2351 | 15 | 00 | 00 | Wabern (Gurtenbahn) > Gurten Kulm
FUN 2350 |  5 | 00 | 00 | Bern Marzili > Bern (Marzilibahn)
FUN 2355 | 20 | 04 | 04 | Beatenbucht (Beatenbergbahn) > Beatenberg
B 502    | 30 | 02 | 14 | Küssnacht am Rigi, Bahnhof > Greppen, Oberhaus > Weggis, Dorfplatz > Vitznau, Station > Gersau, Schiffstation > Brunnen, Bahnhof
B 21     | 15 | 02 | 06 | Thun, Bahnhof > Hilterfingen, Post > Oberhofen a. T., Dorf > Gunten, Dorf > Merligen, Beatus > Beatenbucht > Interlaken West, Bahnhof
`;
