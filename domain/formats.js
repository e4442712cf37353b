/** Script formats, each with the read time in seconds that it aims for. */
export const FORMATS = {
    s15_20: { name: "15–20 seconds", min: 15, max: 20 },
    s60: { name: "60 seconds", min: 45, max: 60 },
    youtube: { name: "YouTube", min: 300, max: 720 },
    carousel: { name: "Carousel", min: 20, max: 45 },
    story: { name: "Story", min: 5, max: 15 },
    ad: { name: "Ad", min: 15, max: 30 },
    testimonial: { name: "Testimonial", min: 30, max: 60 },
    comparison: { name: "Comparison", min: 45, max: 90 },
};

export const DEFAULT_FORMAT = "s60";
