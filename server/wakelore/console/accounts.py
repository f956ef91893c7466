"""The Team page: invite, deactivate and reactivate staff."""

from flask import Blueprint, abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from wakelore.accounts.credentials import deactivate_account, find_account
from wakelore.accounts.tasks import send_password_link
from wakelore.console.forms import EmailForm
from wakelore.extensions import db
from wakelore.models import Account
from wakelore.models.base import MAX_POSTGRESQL_INTEGER

blueprint = Blueprint("accounts", __name__, url_prefix="/team")


@blueprint.route("", methods=["GET", "POST"])
def list_accounts() -> ResponseReturnValue:
    form = EmailForm()
    if form.validate_on_submit():
        email = form.email.data or ""
        account = find_account(email)
        if account and not account.is_active:
            form.email.errors = ["This account is deactivated. Reactivate it in the list."]
        elif account and account.password_hash:
            form.email.errors = ["This address already has an account."]
        else:
            db.session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
            db.session.commit()
            send_password_link.delay(email)
            flash(f"An invitation is on its way to {email}.")
            return redirect(url_for(".list_accounts"))
    accounts = db.session.scalars(select(Account).order_by(~Account.is_active, Account.email))
    return render_template("accounts/list.html", accounts=accounts, form=form)


@blueprint.post(f"/<int(max={MAX_POSTGRESQL_INTEGER}):account_id>/deactivate")
def submit_deactivation(account_id: int) -> ResponseReturnValue:
    account = db.get_or_404(Account, account_id)
    if account.id == current_user.id:
        abort(409, "You cannot deactivate your own account. Ask a colleague to do it.")
    deactivate_account(account)
    db.session.commit()
    flash(f"{account.email} is deactivated and signed out.")
    return redirect(url_for(".list_accounts"))


@blueprint.post(f"/<int(max={MAX_POSTGRESQL_INTEGER}):account_id>/reactivate")
def submit_reactivation(account_id: int) -> ResponseReturnValue:
    account = db.get_or_404(Account, account_id)
    account.is_active = True
    db.session.commit()
    flash(f"{account.email} is active again.")
    return redirect(url_for(".list_accounts"))
