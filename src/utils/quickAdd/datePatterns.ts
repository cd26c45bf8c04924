// Regular expression sources for the English that quick add reads. Other text is never a date.

const joinAlternatives = (...sources: string[]) => `(?:${sources.join('|')})`;

export const WEEKDAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
export const DAY_PART = '(?:morning|afternoon|evening|night)';
export const RANGE_SEPARATOR = '(?: ?[-–] ?| (?:to|until|till|through) )';

/** The end of a phrase. A hyphen before a letter continues a word, as in "7-Eleven". */
const BOUNDARY =
  '(?!-[a-z])\\s*(?:$|[^\\s\\w]|\\d|(?:at|about|and|by|for|from|in|on|to|until|with)\\b)';
const AFTER_DAY_PREPOSITION = '(?<=\\b(?:on|by|due) )';
const MERIDIEM = '[ap](?:m|\\.m\\.?)';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';
const DAY_NUMBER = '(?:3[01]|[0-2]?\\d)';
const ORDINAL = `${DAY_NUMBER}(?:st|nd|rd|th)`;
/** The lookahead leaves "May 3 pm" to the time. */
export const DAY_OF_MONTH = `(?:(?:the )?${ORDINAL}|${DAY_NUMBER}(?!\\d| ?${MERIDIEM}\\b))`;
const DAYS_OF_MONTH = `${DAY_OF_MONTH}(?:${RANGE_SEPARATOR}${DAY_OF_MONTH})?`;
/** A two-digit year is 24 to 39, so never an hour, and ends the phrase, unlike "25 guests". */
const YEAR = `(?:20\\d\\d|(?:2[4-9]|3\\d)(?=${BOUNDARY}))`;
const CALENDAR_DATE = joinAlternatives(
  // "14 May", "17th to 19th of April 2028"
  `${DAYS_OF_MONTH}(?: of |[ -]?)${MONTH}(?:,?[ -]${YEAR})?`,
  // "May 14", "April 17-19, 2028"
  `${MONTH}\\.? ?${DAY_OF_MONTH}(?:${RANGE_SEPARATOR}${DAY_OF_MONTH}(?! ?${MONTH}\\b))?(?:,? ${YEAR})?`,
  // "2028-05-14", "14.5.2028", "14/5"
  '20\\d\\d[-/]\\d\\d?[-/]\\d\\d?',
  '\\d\\d?[.-]\\d\\d?[.-]20\\d\\d',
  '\\d\\d?/\\d\\d?(?:/(?:20)?\\d\\d)?',
  // "14.05.28" and "by 14.5.28", but not the version number "8.1.27"
  `\\d\\d?[.-]\\d\\d[.-]${YEAR}`,
  `${AFTER_DAY_PREPOSITION}\\d\\d?[.-]\\d[.-]${YEAR}`,
);
const COUNT =
  '(?:\\d{1,3}(?:\\.\\d+)? ?|(?:half an?|a couple(?: of)?|a few|an?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) )';
const DAY_COUNT = `(?:${COUNT}(?:day|week|month|year)s?|\\d{1,3}[dw])`;

export const DAY = joinAlternatives(
  `(?:${WEEKDAY}\\.?,? )?${CALENDAR_DATE}`,
  // "friday 19th" and "on the 15th", but not "on the 3rd floor"
  `(?:${WEEKDAY},? (?:the )?|${AFTER_DAY_PREPOSITION}the )${ORDINAL}(?=${BOUNDARY}| ${DAY_PART})`,
  `next week,? (?:on )?${WEEKDAY}`,
  `(?:this |next )?${WEEKDAY}(?: (?:of )?(?:this|next) week)?`,
  `today|tonight|this ${DAY_PART}|(?:(?:the )?day after )?tomorrow|tmrw?`,
  '(?:this|next) weekend',
  // Not in "the middle of next week"
  '(?<!\\bof )next (?:week|month|year)',
  `(?:the )?end of (?:the |this |next )?month(?=${BOUNDARY})`,
  `(?:in|within|after) ${DAY_COUNT}(?:(?:['’]s?)? time)?`,
  `${DAY_COUNT} (?:from|after) (?:now|today|tomorrow|${WEEKDAY})`,
  // "a week on friday", but not "for a week on friday"
  `(?<!\\b(?:for|once|twice|times) )a week (?:on ${WEEKDAY}|today|tomorrow)`,
);

const MINUTE_COUNT = `(?:${COUNT}(?:hours?|hrs?|h|minutes?|mins?)|\\d{1,3}m)`;
export const DURATION = joinAlternatives(
  `(?:in|within|after) ${MINUTE_COUNT}(?: (?:and )?${MINUTE_COUNT}|(?<=hours?) and a half)?`,
  `${MINUTE_COUNT} from now`,
);

/** "noon", "3:30pm" and "330pm", "17:30" and a number from 0 to 23. */
export const CLOCK_TIME = joinAlternatives(
  '(?:12 ?)?(?:noon|midday|midnight)',
  `(?:1[0-2]|0?\\d)(?:[:.]?[0-5]\\d)? ?${MERIDIEM}`,
  `(?:2[0-3]|[01]?\\d)(?:[:.][0-5]\\d(?::00)?)?(?: ?${MERIDIEM}| o['’]?clock)?`,
);
export const TIME = joinAlternatives(
  `(?<=between )${CLOCK_TIME} and ${CLOCK_TIME}`,
  `${CLOCK_TIME}(?:${RANGE_SEPARATOR}${CLOCK_TIME})?`,
);

/** Matches the text after a phrase unless a word continues it, as in "at 3 flats". */
export const PHRASE_BOUNDARY = new RegExp(`^${BOUNDARY}`, 'i');
