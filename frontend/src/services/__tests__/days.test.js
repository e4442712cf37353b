import { addDays, formatDay, formatInstant, parseDay, parseTime, today } from "../days.js";

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 50) }));
afterAll(() => jest.useRealTimers());

test("days are local, and show their year only when it is another", () => {
    expect(today()).toBe("2027-01-06");
    expect(addDays("2027-02-28", 1)).toBe("2027-03-01");
    expect(formatDay("2027-01-12")).toBe("Tue 12 Jan");
    expect(formatDay("2028-02-29")).toBe("Tue 29 Feb 2028");
    expect(formatInstant(new Date(2027, 0, 12, 0, 5).toISOString())).toBe("Tue 12 Jan, 00:05");
});

test.each([" 2027-03-09 ", "2027/3/9", "2027.03.9", "9 MARCH 2027", "09 mar 2027", "Mar 9, 2027"])(
    "reads %p as a day",
    (typed) => expect(parseDay(typed)).toBe("2027-03-09"),
);

test.each(["", "2027-02-30", "3/4/2027", "soon"])("refuses %p as a day", (typed) =>
    expect(parseDay(typed)).toBeNull(),
);

test.each(["14:30", " 1430", "14.30", "2:30 PM"])("reads %p as a time", (typed) =>
    expect(parseTime(typed)).toEqual({ hours: 14, minutes: 30 }),
);

test.each(["", "24:00", "9:75", "noon"])("refuses %p as a time", (typed) =>
    expect(parseTime(typed)).toBeNull(),
);
