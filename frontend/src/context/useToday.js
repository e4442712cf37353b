import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { followDevice, today } from "../services/days.js";
import { deviceCalendar } from "../services/deviceCalendar";

followDevice(deviceCalendar());

/** The local YYYY-MM-DD day, so that "overdue" moves on in an app that is left open. */
export const useToday = create(today);

/** The time to within a minute. Select from it, so that a tick redraws only what it changes. */
export const useNow = create(() => Date.now());

export function useTodayTicker() {
    useEffect(() => {
        function update() {
            followDevice(deviceCalendar());
            useToday.setState(today(), true);
            useNow.setState(Date.now(), true);
        }
        const timer = setInterval(update, 60_000);
        const subscription = AppState.addEventListener("change", update);
        update();
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);
}
