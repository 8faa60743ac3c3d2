export type RoadSide = 'left' | 'right';

const LEFT_HAND_TRAFFIC_COUNTRY_CODES = new Set(
  `AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN
   KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL TO
   TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(/\s+/),
);

export function getDrivingSide(countryCode: string): RoadSide {
  return LEFT_HAND_TRAFFIC_COUNTRY_CODES.has(countryCode) ? 'left' : 'right';
}
