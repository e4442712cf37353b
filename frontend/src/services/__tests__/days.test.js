import {
    addDays,
    followDevice,
    formatDay,
    formatInstant,
    formatTime,
    parseDay,
    parseTime,
    startOfWeek,
    today,
} from "../days.js";

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 50) }));
afterEach(() => followDevice({}));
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

test.each(["", "2027-02-30", "3/4/2027", "soon", "0227-03-09", "7027-03-09"])(
    "refuses %p as a day",
    (typed) => expect(parseDay(typed)).toBeNull(),
);

test.each(["14:30", " 1430", "14.30", "14h30", "2:30 PM", "02:30 pm", "2.30 p.m.", "230p"])(
    "reads %p as a time",
    (typed) => expect(parseTime(typed)).toEqual({ hours: 14, minutes: 30 }),
);

test.each(["", "24:00", "9:75", "noon", "13:00 pm", "12345"])("refuses %p as a time", (typed) =>
    expect(parseTime(typed)).toBeNull(),
);

test.each([
    ["930", 9, 30],
    ["09", 9, 0],
    ["12 am", 0, 0],
    ["12:05 p.m.", 12, 5],
])("reads %p", (typed, hours, minutes) => expect(parseTime(typed)).toEqual({ hours, minutes }));

test.each([
    [{ uses24hourClock: false, firstWeekday: 1 }, "6:05 pm", "2027-01-10"],
    [{ uses24hourClock: true, firstWeekday: 7 }, "18:05", "2027-01-09"],
    [{ uses24hourClock: null, firstWeekday: null }, "18:05", "2027-01-04"],
])("times and weeks follow a device with %j", (device, time, weekStart) => {
    followDevice(device);
    expect(formatTime({ hours: 18, minutes: 5 })).toBe(time);
    expect(startOfWeek("2027-01-10")).toBe(weekStart);
});
