import type {ImportField, ImportType} from './models';

/** The usual titles of each field's column. Where a table has several of them, the earlier one wins. */
export const COLUMN_NAMES: {
  [Type in ImportType]: Record<ImportField<Type>, string>;
} = {
  schedule: {
    date: 'start date, date, game date, event date, match date, date time, date and time, start date time, day date, start, starts, when, day, datum, fecha',
    time: 'start time, time, game time, event time, match time, kick off, kick off time, ko, tip off, start, starts, begins, from, uhrzeit, hora, heure',
    endDate: 'end date, last day',
    endTime:
      'end time, end date time, end, ends, finish, finish time, until, to',
    duration: 'duration, duration minutes, length, minutes',
    allDay: 'all day event, all day',
    type: 'event type, type, activity, category, game practice, game event, game type, match type',
    title:
      'title, event title, event name, game event name, subject, summary, name, event, matchup, fixture, teams, match, game',
    opponent:
      'opponent name, opponent, opponents, opposition, opposing team, opp, versus, vs, against, team 2 name, team 2, gegner, rival',
    homeOrAway:
      'home or away, home away, h a, team 1 is home, is home, home game',
    homeTeam: 'home team, home team name, home, host, heim, heimmannschaft',
    awayTeam:
      'away team, away team name, visiting team, visitor team, away, visitor, visitors, guest, gast, gastmannschaft',
    team: 'team 1 name, team 1, team name, team',
    location:
      'location name, location, venue, venue name, facility, site, place, where, ground, park, arena, stadium, complex, ort, spielort, lugar, lieu',
    field:
      'field, field name, field #, field number, field no, pitch, court, rink, diamond, gym, location details',
    address: 'location address, address, venue address',
    arrival:
      'arrival time, arrival, arrival minutes, arrive, arrive by, arrive early, meet time, meet up, meet',
    uniform: 'uniform, kit, jersey, jersey color, jersey colour',
    notes:
      'notes, note, description, comments, comment, details, remarks, info',
    status: 'status, game status, status notes, cancelled, canceled',
  },
  roster: {
    firstName:
      'player first name, participant first name, athlete first name, child first name, first name, first, given name, forename, fname',
    lastName:
      'player last name, participant last name, athlete last name, child last name, last name, last, surname, family name, lname',
    fullName:
      'player name, player full name, athlete name, participant name, child name, childs name, full name, name, player, players, athlete, participant, child',
    number:
      'jersey number, jersey #, jersey no, shirt number, shirt #, shirt no, uniform number, uniform #, squad number, player number, player #, jersey, number, num, no, nr, #',
    position: 'position, positions, primary position, pos',
    role: 'role, member type, type',
    nonPlayer: 'non player, is non player',
  },
};
