"""Sign-in, sign-out and the pages behind invitation and reset links."""

import re
from http import HTTPStatus

from flask import Blueprint, Response, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import login_user, logout_user

from wakelore.accounts.credentials import (
    authenticate_account,
    lock_account_by_link,
    normalize_email,
    set_password,
)
from wakelore.accounts.tasks import send_password_link
from wakelore.console.forms import EmailForm, PasswordForm, SignInForm
from wakelore.extensions import db, limiter
from wakelore.models import Account

blueprint = Blueprint("auth", __name__)


def _get_submitted_email() -> str:
    # The limiter skips a limit whose key is empty.
    return f"email:{normalize_email(request.form.get('email'))}"


def _is_failed_sign_in(response: Response) -> bool:
    return response.status_code != HTTPStatus.FOUND


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limiter.limit("30 per 15 minutes", methods=["POST"], deduct_when=_is_failed_sign_in)
@limiter.limit(
    "10 per 15 minutes",
    methods=["POST"],
    deduct_when=_is_failed_sign_in,
    key_func=_get_submitted_email,
)
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        if account := authenticate_account(form.email.data or "", form.password.data or ""):
            return _start_login(account)
        form.password.errors = ["The email or the password is wrong."]
    return render_template("auth/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    logout_user()
    return redirect(url_for(".sign_in"))


@blueprint.route("/forgot-password", methods=["GET", "POST"])
@limiter.limit("20 per hour", methods=["POST"])
@limiter.limit("3 per hour", methods=["POST"], key_func=_get_submitted_email)
def request_reset() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        send_password_link.delay(form.email.data or "")
        flash("If that address has an account, a link is on its way.")
        return redirect(url_for(".sign_in"))
    return render_template("auth/request_reset.html", form=form)


@blueprint.route("/choose-password/<token>", methods=["GET", "POST"])
def choose_password(token: str) -> ResponseReturnValue:
    account = lock_account_by_link(token)
    if account is None:
        return render_template("auth/invalid_link.html"), HTTPStatus.GONE
    form = PasswordForm()
    if form.validate_on_submit():
        set_password(account, form.password.data or "")
        db.session.commit()
        response = _start_login(account)
        flash("Your password is saved.")
        return response
    return render_template("auth/choose_password.html", form=form, account=account)


def _start_login(account: Account) -> ResponseReturnValue:
    session.clear()
    login_user(account)
    next_path = request.args.get("next", "")
    is_console_path = re.fullmatch(r"/console/[!-~]*", next_path)
    return redirect(next_path if is_console_path else url_for("console.topics.list_topics"))
