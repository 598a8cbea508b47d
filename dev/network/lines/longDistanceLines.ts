/** In the table format of `parseLineTable`. */
export const LONG_DISTANCE_LINES = `
IC 1  | 30 | 24 | 07 | Genève-Aéroport > Genève > Nyon > Morges > Lausanne > Fribourg/Freiburg > Bern > Zürich HB > Zürich Flughafen > Winterthur > Wil SG > Gossau SG > St. Gallen
IC 2  | 60 | 05 | 30 | Zürich HB > Zug > Arth-Goldau > Altdorf UR > Bellinzona > Lugano > Mendrisio > Chiasso
IC 3  | 30 | 06 | 08 | Basel SBB > Zürich HB > Sargans > Landquart > Chur
IC 5  | 30 | 15 | 25 | Lausanne > Yverdon-les-Bains > Neuchâtel > Biel/Bienne > Grenchen Süd > Solothurn > Oensingen > Olten > Aarau > Zürich HB
IC 8  | 60 | 48 | 41 | Brig > Visp > Spiez > Thun > Bern > Zürich HB > Zürich Flughafen > Winterthur > Frauenfeld > Weinfelden > Amriswil > Romanshorn
IC 21 | 60 | 03 | 02 | Basel SBB > Olten > Luzern > Arth-Goldau > Altdorf UR > Bellinzona > Lugano
IC 51 | 60 | 37 | 19 | Basel SBB > Laufen > Delémont > Moutier > Grenchen Nord > Biel/Bienne
IC 61 | 30 | 28 | 00 | Basel SBB > Liestal > Olten > Bern > Thun > Spiez > Interlaken West > Interlaken Ost
IR 13 | 30 | 09 | 11 | St. Gallen > Rorschach > St. Margrethen SG > Altstätten SG > Buchs SG > Sargans > Landquart > Chur
IR 15 | 30 | 14 | 00 | Lausanne > Palézieux > Romont FR > Fribourg/Freiburg > Bern > Zofingen > Sursee > Luzern
IR 35 | 30 | 08 | 16 | Bern > Burgdorf > Herzogenbuchsee > Langenthal > Olten > Zürich HB > Thalwil > Wädenswil > Pfäffikon SZ > Siebnen-Wangen > Ziegelbrücke > Walenstadt > Sargans > Landquart > Chur
IR 36 | 30 | 13 | 10 | Basel SBB > Rheinfelden > Stein-Säckingen > Frick > Brugg AG > Baden > Dietikon > Zürich HB
IR 38 | 60 | 58 | 02 | Chur > Thusis > Tiefencastel > Filisur > Bergün/Bravuogn > Samedan > St. Moritz
IR 65 | 30 | 12 | 22 | Bern > Lyss > Biel/Bienne
IR 66 | 60 | 53 | 02 | Bern > Kerzers > Ins > Neuchâtel > La Chaux-de-Fonds
IR 70 | 30 | 09 | 10 | Luzern > Rotkreuz > Zug > Thalwil > Zürich HB
IR 90 | 30 | 19 | 27 | Genève > Nyon > Morges > Lausanne > Vevey > Montreux > Aigle > Bex > St-Maurice > Martigny > Sion > Sierre/Siders > Leuk > Visp > Brig
RE 1  | 60 | 39 | 36 | Bern > Thun > Spiez > Mülenen > Frutigen > Kandersteg > Goppenstein > Brig
RE 2  | 60 | 20 | 37 | Bulle > Romont FR > Fribourg/Freiburg > Düdingen > Bern
RE 4  | 60 | 49 | 41 | Landquart > Schiers > Klosters Platz > Lavin > Scuol-Tarasp
RE 5  | 30 | 05 | 19 | Bern > Jegenstorf > Bätterkinden > Solothurn
RE 7  | 60 | 36 | 57 | Bern > Konolfingen > Langnau i.E. > Schüpfheim > Wolhusen > Luzern
RE 8  | 60 | 12 | 03 | Spiez > Erlenbach im Simmental > Zweisimmen > Gstaad > Château-d'Oex > Montreux
RE 13 | 60 | 47 | 02 | Landquart > Schiers > Klosters Platz > Davos Platz
RE 26 | 30 | 07 | 21 | Aarau > Lenzburg > Wohlen AG > Muri AG > Rotkreuz
RE 41 | 30 | 08 | 07 | Visp > St. Niklaus VS > Täsch > Zermatt
RE 48 | 30 | 05 | 17 | Zürich HB > Zürich Oerlikon > Bülach > Schaffhausen
RE 80 | 30 | 25 | 04 | Locarno > Cadenazzo > Bellinzona > Biasca > Faido > Airolo
PE    | 60 | 06 | 04 | Luzern > Sarnen > Meiringen > Brienz > Interlaken Ost
IR 46 | 60 | 39 | 05 | Luzern > Küssnacht am Rigi > Arth-Goldau > Biberbrugg > Pfäffikon SZ > Rapperswil SG > Uznach > Wattwil > Herisau > St. Gallen
R 11  | 30 | 10 | 01 | Luzern > Stans > Engelberg
R 12  | 30 | 21 | 10 | Delémont > Glovelier > Porrentruy
R 13  | 30 | 01 | 06 | Lausanne > Moudon > Payerne > Avenches > Murten/Morat > Kerzers
R 14  | 30 | 04 | 19 | Lausanne > Cossonay-Penthalaz > Vallorbe
R 21  | 30 | 11 | 26 | Neuchâtel > Travers > Fleurier
R 23  | 30 | 18 | 08 | Schaffhausen > Stein am Rhein > Kreuzlingen > Romanshorn > Arbon > Rorschach
R 25  | 30 | 03 | 14 | Ziegelbrücke > Glarus > Schwanden GL > Linthal
R 41  | 30 | 17 | 02 | Biel/Bienne > St-Imier > La Chaux-de-Fonds > Le Locle
R 43  | 60 | 23 | 14 | Brig > Fiesch > Oberwald > Andermatt > Disentis/Mustér > Ilanz > Chur
R 61  | 30 | 04 | 17 | Interlaken Ost > Wilderswil > Grindelwald
R 71  | 30 | 24 | 12 | Langenthal > Huttwil > Willisau > Wolhusen
S 15  | 15 | 10 | 14 | Zürich HB > Zürich Stadelhofen > Uster > Wetzikon ZH > Rapperswil SG
S 14  | 15 | 02 | 09 | Affoltern am Albis > Zürich Altstetten > Zürich HB > Zürich Oerlikon > Wallisellen > Uster
S 23  | 30 | 21 | 00 | Gossau SG > Herisau > Urnäsch > Appenzell
`;
