import { isIPv6 } from "node:net";
import { networkInterfaces } from "node:os";
import ipaddr from "ipaddr.js";

// The last of these is the range of Tailscale's private networks.
const PRIVATE_RANGES = ["loopback", "private", "uniqueLocal", "linkLocal", "carrierGradeNat"];
// Bridges to containers and virtual machines, which a phone cannot reach.
const VIRTUAL_INTERFACE = /^(?:docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|lx[cd])/i;

function rangeOf(host) {
    const address = host?.replace(/^\[|\]$/g, "");
    return ipaddr.isValid(address) ? ipaddr.process(address).range() : undefined;
}

export const isLoopback = (host) => /(?:^|\.)localhost$/.test(host) || rangeOf(host) === "loopback";

export const isPrivateAddress = (address) => PRIVATE_RANGES.includes(rangeOf(address));

export const isEveryAddress = (host) => rangeOf(host) === "unspecified";

/** The addresses at which other devices reach a server that listens on `host`, likeliest first. */
export function networkHosts(host, interfaces) {
    if (!isEveryAddress(host)) return isLoopback(host) ? [] : [host];
    const isUsable = ({ address, family, internal }) =>
        !internal && rangeOf(address) !== "linkLocal" && (family === "IPv4" || isIPv6(host));
    const rank = ({ address, family }) =>
        family === "IPv6" ? 2 : Number(rangeOf(address) !== "private");
    return Object.entries(interfaces)
        .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
        .flatMap(([, addresses]) => addresses.filter(isUsable))
        .sort((a, b) => rank(a) - rank(b))
        .map(({ address }) => address);
}

/**
 * Where a server is opened: `url` on its own computer, `networkUrls` from other devices, and
 * `publicUrl` in the links that it hands out.
 */
export function addressesOf(settings, interfaces = networkInterfaces()) {
    const { host, port, httpsCert, publicUrl } = settings;
    const urlOf = (name) =>
        `${httpsCert ? "https" : "http"}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
    const url = urlOf(isEveryAddress(host) ? "localhost" : host);
    const networkUrls = networkHosts(host, interfaces).map(urlOf);
    return { url, networkUrls, publicUrl: publicUrl ?? networkUrls[0] ?? url };
}
